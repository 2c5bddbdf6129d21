import type { PrintedAmount } from '../../amounts/amounts';
import { resolveCurrency } from '../../amounts/currency';
import { CURRENCY_CODES } from '../../amounts/currencyMarks';
import { findMaximum } from '../../collections';
import type { Line } from '../../normalize/line';

type LocalCurrency = { currency: string; signCount: number };

const US_STATES = `AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT
  NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY`.split(/\s+/);

/** Tax names, company forms, postcodes and domains. Of two equal matches, the first is selected. */
const SIGNS_BY_CURRENCY: Record<string, RegExp[]> = {
  MYR: [
    /bhd\b|\bS\/B\b/i,
    /\(\d{6,7}-[A-Z]\)/,
    /\bRM(?![a-z])/i,
    /\b(?:jalan|jln|selangor|johor|kuala lumpur|malaysia)\b/i,
  ],
  SGD: [/\bsingapore\b/i, /\bpte\.? ltd\b/i, /\bUEN\b/],
  INR: [/\b(?:gstin|[csi]gst|hsn)\b/i, /\b(?:pvt\.? ltd|india)\b/i],
  IDR: [/\b(?:npwp|ppn|tunai|kembali)\b/i, /\bRp\.? ?\d/, /\bjakarta\b/i],
  CAD: [
    /\b(?:[HPQ]ST|TPS|TVQ)\b/,
    /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
    /\w\.ca\b|\b(?:canada|interac)\b/i,
  ],
  NZD: [/\.co\.nz\b/i, /\b(?:new zealand|auckland|christchurch)\b/i],
  AUD: [/\bA\.?B\.?N\b/, /\.com\.au\b/i, /\b(?:NSW|VIC|QLD) \d{4}\b/],
  ZAR: [/\.co\.za\b/i, /\(pty\) ltd/i, /\bR\d+\.\d\d\b/],
  AED: [/\b(?:dubai|abu dhabi|sharjah)\b/i, /\bTRN\W+100\d{12}\b/],
  PHP: [/\bvatable\b/i, /\bVAT REG\.? TIN\b/i],
  TRY: [/KDV\b/, /\btoplam\b/i],
  GBP: [
    /\.co\.uk\b/i,
    /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$/m,
    /£\d+\.\d\d/,
    /\bvat (?:no|number|reg)/i,
  ],
  USD: [
    new RegExp(String.raw`[A-Za-z][,.]? (?:${US_STATES.join('|')}),? \d{5}\b`),
    /\bsales tax\b/i,
  ],
  CHF: [/\bCHE-?\d{3}/, /\w\.ch\b/, /\bCHF\b/],
  SEK: [/\b(?:kvitto|att betala)\b/i, /\bmoms\b/i, /\w\.se\b/],
  DKK: [/\b(?:cvr|i alt)\b/i, /\bmoms\b/i, /\w\.dk\b/],
  NOK: [/\bmva\b/i, /\b(?:foretaksregisteret|norge)\b/i],
  PLN: [/\bparagon fiskalny\b/i, /\bPTU\b/],
  CZK: [/\bDPH\b/, /\bcelkem\b/i],
  BRL: [/\bCNPJ\b/, /\.com\.br\b/i],
  MXN: [/\bR\.?F\.?C\b/, /\.com\.mx\b/i],
  CLP: [/\bR\.?U\.?T\W+\d+\.\d{3}\./, /\bboleta electr/i],
  THB: [/\b(?:baht|bangkok|thailand)\b/i],
  HKD: [/\b(?:hong kong|kowloon)\b/i],
  JPY: [/[\p{Script=Hiragana}\p{Script=Katakana}]{2}/u, /\bT\d{13}\b/],
  CNY: [/\bRMB\b|合计/, /\b(?:beijing|shanghai|shenzhen)\b/i],
  EUR: [/\b(?:mwst|ust|tva|btw|iva)\b/i, /\bEURO?\b|€/],
};
/** Where these are the currency, a decimal comma shows that a receipt is from abroad. */
const DECIMAL_POINT_CURRENCIES = ['USD', 'GBP', 'AUD', 'NZD', 'INR', 'MYR', 'SGD', 'JPY', 'CNY'];
/** OCR misreads an occasional 5, S or 8 as a currency symbol, but not this many. */
const MIN_RELIABLE_SYMBOL_COUNT = 3;
const MIN_CONCLUSIVE_SIGN_COUNT = 2;

function findLocalCurrency(lines: Line[], homeCurrency: string): LocalCurrency | undefined {
  const text = lines.map((line) => line.text).join('\n');
  const matches = Object.entries(SIGNS_BY_CURRENCY)
    .map(([currency, signs]) => ({
      currency,
      signCount: signs.filter((sign) => sign.test(text)).length,
    }))
    .filter(({ signCount }) => signCount > 0);
  return findMaximum(
    matches,
    ({ currency, signCount }) => signCount + (currency === homeCurrency ? 0.5 : 0),
  );
}

/** Without a separator, "$337" is often a misread number, and "COP920428" is an identifier. */
function isPrice({ digits, mark }: PrintedAmount): boolean {
  return /[.,]\d/.test(digits) || !/[$£]|\d{6}/.test(`${mark ?? ''}${digits}`);
}

/** Many receipts print no currency, so the country in which the shop is decides. */
export function findReceiptCurrency(lines: Line[], homeCurrency: string): string {
  const priceLines = lines.map((line) => ({ ...line, amounts: line.amounts.filter(isPrice) }));
  const amounts = priceLines.flatMap((line) => line.amounts);
  const marks = amounts.flatMap(({ mark }) => mark ?? []);
  const localCurrency = findLocalCurrency(lines, homeCurrency);
  const isMalaysian =
    localCurrency?.currency === 'MYR' && localCurrency.signCount >= MIN_CONCLUSIVE_SIGN_COUNT;
  // "$" is the ringgit's former symbol, which some tills still print.
  if (isMalaysian && marks.every((mark) => mark === '$')) {
    return localCurrency.currency;
  }
  const hasDecimalComma =
    amounts.filter(({ digits }) => /,\d\d$/.test(digits)).length > amounts.length / 2;
  const isFromAbroad = hasDecimalComma && DECIMAL_POINT_CURRENCIES.includes(homeCurrency);
  const likelyCurrency =
    marks.find((mark) => CURRENCY_CODES.includes(mark)) ??
    localCurrency?.currency ??
    (isFromAbroad ? 'EUR' : undefined);
  const areMarksReliable = marks.length >= Math.min(MIN_RELIABLE_SYMBOL_COUNT, amounts.length / 2);
  return likelyCurrency !== undefined && (marks.length === 0 || !areMarksReliable)
    ? likelyCurrency
    : resolveCurrency(priceLines, { homeCurrency: likelyCurrency ?? homeCurrency });
}
