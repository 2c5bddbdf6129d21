export * from './holdings';
export * from './inventoryTotals';
export * from './moneyTotal';
export * from './salesTotals';
export * from './spending';
export * from './valueChange';
export * from './valueSeries';
