export * from './exportApi';
export * from './exportScope';
export * from './proofCoverage';
