export * from './extractionResult';
export type * from './imageEvidence';
export { CAPTURE_MODES, imageEvidenceSchema } from './imageEvidence';
