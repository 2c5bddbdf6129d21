export * from './compareText';
export * from './normalizeText';
