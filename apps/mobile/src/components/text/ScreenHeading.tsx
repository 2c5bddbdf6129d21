import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { IconTile } from '../icons/IconTile';
import { Text } from './Text';

type ScreenHeadingProps = { icon: LucideIcon; title: string; children: ReactNode };

export function ScreenHeading({ icon, title, children }: ScreenHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size="large" />
      <Text variant="headline" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  title: { marginTop: spacing.md },
}));
