import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';
import type { Tone } from './tone';

type EmptyStateProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons under the message. */
  children?: ReactNode;
};

/** Centers itself in the free height of its parent. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="huge" />
      <View style={styles.section}>
        <Text variant="title" align="center" role="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={styles.section}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 358,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  section: { alignSelf: 'stretch', gap: spacing.sm },
}));
