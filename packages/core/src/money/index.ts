export * from './amountInput';
export * from './currencies';
export * from './exchangeRates';
export * from './formatMoney';
export * from './minorUnits';
