import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getMaxFontScale, MIN_TOUCH_SIZE } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, accessibilityLabel: 'Back' },
  close: { icon: X, accessibilityLabel: 'Close' },
};

type NavigationHeaderProps = {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
  isOnHero?: boolean;
};

export function NavigationHeader({
  title,
  leading = 'back',
  onBack,
  trailing,
  isOnHero = false,
}: NavigationHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leading]}
        variant={isOnHero ? 'onHero' : 'surface'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            variant="section"
            color={isOnHero ? 'onHero' : 'text'}
            align="center"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={getMaxFontScale('title')}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  trailing: { flexDirection: 'row', gap: spacing.sm, minWidth: MIN_TOUCH_SIZE },
}));
