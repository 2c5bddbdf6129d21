import type { ColorToken } from '../theme';

/** Returns the color of a realised gain or loss. Depreciation is not a loss, and stays grey. */
export function getGainColor(gainMinor: number): ColorToken {
  if (gainMinor === 0) {
    return 'textSecondary';
  }
  return gainMinor > 0 ? 'positive' : 'negative';
}
