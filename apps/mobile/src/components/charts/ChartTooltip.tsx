import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme';
import { Text } from '../text/Text';
import { ChartLabel, MAX_CHART_FONT_SCALE, type ChartLabelAnchor } from './ChartLabel';

type ChartTooltipProps = ChartLabelAnchor & { title: string; value: string; isOnHero?: boolean };

export function ChartTooltip({
  title,
  value,
  isOnHero = false,
  ...anchor
}: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const color = isOnHero ? 'heroStart' : 'background';
  return (
    <ChartLabel {...anchor} style={[styles.tooltip, isOnHero && styles.heroTooltip]}>
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
        {value}
      </Text>
    </ChartLabel>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  // Above the plot, where neither the finger nor the line is.
  tooltip: {
    bottom: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  heroTooltip: { backgroundColor: colors.onHero },
}));
