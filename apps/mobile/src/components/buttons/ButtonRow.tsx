import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

// Leaves 20% of the row for the gaps and for a label that is longer than the others.
const TOTAL_MIN_WIDTH_PERCENT = 80;

/** Lays buttons out side by side, and wraps a button whose label does not fit to the next line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const minWidth = `${TOTAL_MIN_WIDTH_PERCENT / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={[styles.cell, { minWidth }]}>{button}</View>,
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
