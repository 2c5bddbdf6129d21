import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme';

/** A line of chips that scrolls to the screen's edges. Its parent has the screen's padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The vertical margin cancels the part of a chip's touch target that is not drawn.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
