import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useHasLargeText } from '../../theme';

type FieldRowProps = {
  /** Makes the second field only as wide as a currency or a quantity needs. */
  isSecondNarrow?: boolean;
  children: [ReactNode, ReactNode];
};

/** Two fields side by side, or stacked at a large font scale. */
export function FieldRow({
  isSecondNarrow = false,
  children: [firstField, secondField],
}: FieldRowProps): ReactElement {
  const styles = useStyles();
  const isSideBySide = !useHasLargeText();
  const secondCellStyle = isSecondNarrow ? styles.narrowCell : styles.cell;
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.cell}>{firstField}</View>
      <View style={isSideBySide && secondCellStyle}>{secondField}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  narrowCell: { width: 132 },
}));
