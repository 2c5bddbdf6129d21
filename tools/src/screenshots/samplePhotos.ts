import { drawReceiptSvg } from '@inventory/dev-server/demo/receiptSvg';
import sharp from 'sharp';
import { getPastDate } from './pastDate';

export type SampleFile = { name: string; mimeType: string; buffer: Buffer };

export const SAMPLE_RECEIPT = {
  merchant: 'Northside Hardware',
  orderDate: getPastDate(2),
  currency: 'USD',
  items: [
    { name: 'Cordless drill 20V', quantity: 1, unitPriceMinor: 12_900 },
    { name: 'LED work light', quantity: 2, unitPriceMinor: 2_499 },
    { name: 'Step ladder 4 ft', quantity: 1, unitPriceMinor: 6_450 },
  ],
};

/** Draws `content` on a 1200 x 1600 surface that is lit from the center. */
async function drawPhoto(
  [centerColor, edgeColor]: [string, string],
  content: string,
): Promise<SampleFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <radialGradient id="light" r="0.7">
      <stop stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>
    </radialGradient>
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dy="24" stdDeviation="20" flood-opacity="0.3"/>
    </filter>
    <rect width="1200" height="1600" fill="url(#light)"/>
    <g filter="url(#shadow)">${content}</g>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function drawReceiptPhoto(scale = 1.6): Promise<SampleFile> {
  return drawPhoto(
    ['#57463B', '#1C1613'],
    `<g transform="translate(600 700) rotate(-2) scale(${scale}) translate(-300 -350)">
      ${drawReceiptSvg(SAMPLE_RECEIPT)}
    </g>`,
  );
}

export function drawHeadphonesPhoto(scale = 1.2): Promise<SampleFile> {
  return drawPhoto(
    ['#F1E4D0', '#BFA17C'],
    `<g transform="translate(600 740) rotate(-8) scale(${scale})">
      <path d="M-205 90V-30a205 215 0 0 1 410 0V90" fill="none" stroke="#33363C" stroke-width="22"/>
      <path d="M-185-120a205 215 0 0 1 370 0" fill="none" stroke="#202226" stroke-width="50" stroke-linecap="round"/>
      <rect x="-255" y="30" width="120" height="220" rx="58" fill="#33363C"/>
      <rect x="135" y="30" width="120" height="220" rx="58" fill="#33363C"/>
      <rect x="-185" y="15" width="80" height="250" rx="40" fill="#191A1D"/>
      <rect x="105" y="15" width="80" height="250" rx="40" fill="#191A1D"/>
    </g>`,
  );
}

export function drawLaptopPhoto(screenColor = '#3F6FD8'): Promise<SampleFile> {
  return drawPhoto(
    ['#F4EBDD', '#CDB596'],
    `<rect x="250" y="530" width="700" height="470" rx="28" fill="#1B1D21"/>
    <rect x="268" y="548" width="664" height="428" rx="14" fill="${screenColor}"/>
    <path d="M268 880q170-190 340-70t324-110v276H268z" fill="#FFF" opacity="0.25"/>
    <path d="M170 995h860v18q0 28-32 28H202q-32 0-32-28z" fill="#B9BDC4"/>
    <path d="M530 995h140q0 16-18 16H548q-18 0-18-16z" fill="#8D929A"/>`,
  );
}

export const SAMPLE_PDF: SampleFile = {
  name: 'receipt.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n%%EOF\n'),
};
