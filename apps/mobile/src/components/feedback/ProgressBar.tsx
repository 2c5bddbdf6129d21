import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';

const BAR_HEIGHT = 6;

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  /** Defaults to the primary color. */
  hexColor?: string;
};

export function ProgressBar({
  fraction,
  accessibilityLabel,
  hexColor,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const percent = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  const backgroundColor = hexColor ?? colors.primary;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {fraction > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
}));
