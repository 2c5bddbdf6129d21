import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../components';
import { createThemedStyles } from '../../theme';

type AuthHeadingProps = { icon: LucideIcon; title: string; children: ReactNode };

export function AuthHeading({ icon, title, children }: AuthHeadingProps): ReactElement {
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
