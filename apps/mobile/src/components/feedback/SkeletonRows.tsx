import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { TILE_SHAPES } from '../icons/tileShapes';
import { useRowStyles } from '../lists/useRowStyles';

const NAME_WIDTHS = ['76%', '94%', '60%', '86%'] as const;

/** Placeholders in the shape of ItemRow, for a ListGroup. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement[] {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return Array.from({ length: rowCount }, (_unused, index) => (
    <View key={index} style={rowStyles.row}>
      <View style={[styles.bar, TILE_SHAPES.medium]} />
      <View style={[rowStyles.body, rowStyles.tallBody]}>
        <View style={rowStyles.texts}>
          <View style={[styles.bar, { width: NAME_WIDTHS[index % NAME_WIDTHS.length] }]} />
          <View style={[styles.bar, styles.subtitle]} />
        </View>
        <View style={[styles.bar, styles.amount]} />
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  bar: { height: 13, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  subtitle: { width: '50%', height: 10, marginTop: spacing.sm },
  amount: { width: 60 },
}));
