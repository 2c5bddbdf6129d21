export * from './extractionResult';
export * from './imageEvidence';
