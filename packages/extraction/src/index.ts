export { CURRENCY_CODES, listCurrencies } from './amounts/currencyMarks';
export { findDate } from './dates/dates';
export { extractFromText } from './email/extractFromText';
export {
  createTextDocument,
  type ExtractionOptions,
  type TextDocument,
} from './email/textDocument';
export type { Sender } from './fields/merchant';
export { extractFromImage } from './extractFromImage';
export { findLeadingBrand } from './items/extractedItems';
export { isPhysicalItem } from './items/physicalItems';
export { extractFromPdfPages } from './receipt/extractReceipt';
