import PDFDocument from 'pdfkit';
import type { Claim } from '../claim';
import type { UserMedia } from './reportFiles';
import { FOOTER_HEIGHT, PAGE_MARGIN } from './reportTheme';

type PageSize = [width: number, height: number];

const LETTER_SIZE: PageSize = [612, 792];
const A4_SIZE: PageSize = [595.28, 841.89];
const LETTER_REGIONS = new Set('US CA MX PR PH BZ CL CO CR DO GT NI PA SV VE'.split(' '));

export type ReportContext = {
  document: PDFKit.PDFDocument;
  claim: Claim;
  media: UserMedia;
  title: string;
  /** English, like the rest of the report, with the conventions of the user's region. */
  locale: string;
  contentWidth: number;
  /** The distance from the top of a page to its footer. */
  contentBottom: number;
};

export function createReportContext(claim: Claim, media: UserMedia): ReportContext {
  const { region = 'US' } = new Intl.Locale(claim.request.locale).maximize();
  const size = LETTER_REGIONS.has(region) ? LETTER_SIZE : A4_SIZE;
  const [pageWidth, pageHeight] = size;
  const title = claim.request.lossDate === null ? 'Home inventory report' : 'Contents claim report';
  const document = new PDFDocument({
    size,
    margin: 0,
    autoFirstPage: false,
    pdfVersion: '1.7',
    lang: 'en',
    info: { Title: title, Author: claim.email, Creator: 'Purchase Inventory Tracker' },
  });
  return {
    document,
    claim,
    media,
    title,
    locale: `en-${region}`,
    contentWidth: pageWidth - 2 * PAGE_MARGIN,
    contentBottom: pageHeight - FOOTER_HEIGHT,
  };
}
