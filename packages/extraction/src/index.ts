export { findDate } from './dates/dates';
export { extractFromText } from './email/extractFromText';
export {
  createTextDocument,
  type ExtractionOptions,
  type TextDocument,
} from './email/textDocument';
export type { Sender } from './fields/merchant';
export { extractFromImage } from './extractFromImage';
export { extractFromPdfPages } from './receipt/extractReceipt';
