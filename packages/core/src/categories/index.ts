export * from './categorizeItem';
export * from './category';
export * from './findBrand';
export * from './isFoodName';
export * from './isProductName';
