import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Text } from '../text/Text';
import type { ChartDatum } from './chartDatum';

export type Slice = ChartDatum & { hexColor: string };

export function DonutLegend({ slices }: { slices: readonly Slice[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {slices.map(({ label, valueText, hexColor }) => (
        <View key={label} style={styles.row}>
          <View style={[styles.dot, { backgroundColor: hexColor }]} />
          <Text variant="caption" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Text variant="captionStrong" isTabular>
            {valueText}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  legend: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexGrow: 1, flexShrink: 1 },
}));
