import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useHasLargeText } from '../../theme';
import { HeadlineAmount } from './HeadlineAmount';
import { Text } from './Text';

type AmountHeadingProps = { label: string; badge?: ReactNode; amount: string; caption?: string };

/** The top of a card that is about one amount. */
export function AmountHeading({ label, badge, amount, caption }: AmountHeadingProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View>
      <View style={!hasLargeText && styles.labelRow}>
        <Text weight="medium" color="textSecondary" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {badge}
      </View>
      <HeadlineAmount>{amount}</HeadlineAmount>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
}));
