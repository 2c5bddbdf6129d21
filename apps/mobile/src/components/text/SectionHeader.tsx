import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import type { Action } from '../buttons/action';
import { TextLink } from '../buttons/TextLink';
import { Text } from './Text';

type SectionHeaderProps = { title: string; action?: Action };

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    // Cancels the gap between the children of Screen, so that the title stays near its card.
    marginBottom: -spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
}));
