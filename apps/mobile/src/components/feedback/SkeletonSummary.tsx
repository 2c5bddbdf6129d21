import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from '../layout/Card';

/** A placeholder in the shape of a card with an AmountHeading and a chart. */
export function SkeletonSummary(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={[styles.block, styles.label]} />
      <View style={[styles.block, styles.amount]} />
      <View style={[styles.block, styles.chart]} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  block: { borderRadius: radius.tile, backgroundColor: colors.surfaceMuted },
  label: { width: '30%', height: 13 },
  amount: { width: '50%', height: 34 },
  chart: { height: 132 },
}));
