import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useHasLargeText } from '../../theme';
import { Text } from '../text/Text';

type CardHeaderProps = {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
};

export function CardHeader({ leading, title, subtitle, trailing }: CardHeaderProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {hasLargeText && trailing}
      </View>
      {!hasLargeText && trailing && <View>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
