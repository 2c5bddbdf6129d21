import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { DIVIDER_WIDTH } from './useRowStyles';

/** A card of ListRow, ItemRow or DetailRow elements. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  group: {
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // Every row draws a divider at its top, with its own inset. The margin clips the first one.
  rows: { flexShrink: 1, marginTop: -DIVIDER_WIDTH },
}));
