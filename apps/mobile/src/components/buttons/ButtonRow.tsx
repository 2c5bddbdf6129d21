import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

// The share of the row that each button leaves for the gaps and for a longer label beside it.
const RESERVED_WIDTH_PERCENT = 3;

/** Lays buttons out side by side, and wraps a button whose label does not fit to the next line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const minWidth = `${100 / Children.toArray(children).length - RESERVED_WIDTH_PERCENT}%` as const;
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
