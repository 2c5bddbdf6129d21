export { extractFromText } from './email/extractFromText';
export {
  createTextDocument,
  type ExtractionOptions,
  type Sender,
  type TextDocument,
} from './email/textDocument';
