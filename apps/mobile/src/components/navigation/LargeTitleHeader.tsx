import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import { Text } from '../text/Text';

type LargeTitleHeaderProps = {
  title: string;
  /** `title` is smaller, and leaves room for several trailing controls. */
  titleVariant?: 'headline' | 'title';
  trailing?: ReactNode;
};

export function LargeTitleHeader({
  title,
  titleVariant = 'headline',
  trailing,
}: LargeTitleHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant={titleVariant} role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
