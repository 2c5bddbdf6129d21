export type { Formatters } from './createFormatters';
export { getGainColor } from './getGainColor';
export { joinDetails } from './joinDetails';
export { useFormatters } from './useFormatters';
