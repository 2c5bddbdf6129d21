export type { Formatters } from './createFormatters';
export { getGainColor } from './getGainColor';
export { joinDetails } from './joinDetails';
export { useCopyText } from './useCopyText';
export { useFormatters } from './useFormatters';
