export * from './compareText';
export * from './normalizeMerchant';
export * from './normalizeText';
