import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Text } from './Text';

type GroupLabelProps = {
  title: string;
  value?: string;
  /** Set in a FlashList, which has no gap between its children as Screen does. */
  isInList?: boolean;
};

export function GroupLabel({ title, value, isInList = false }: GroupLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.label, !isInList && styles.withoutGap]}>
      <Text variant="captionStrong" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {value !== undefined && (
        <Text variant="captionStrong" color="textSecondary" isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: 18,
    paddingBottom: spacing.sm,
  },
  withoutGap: { marginVertical: -spacing.md },
  title: { flexShrink: 1 },
}));
