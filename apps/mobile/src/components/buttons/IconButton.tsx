import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, useAppTheme } from '../../theme';
import type { ColorPair } from '../feedback/tone';
import { Icon } from '../icons/Icon';
import { DISABLED_STYLE, PressableSurface } from './PressableSurface';

const COLORS_BY_VARIANT = {
  surface: { background: 'surface', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
  accent: { background: 'transparent', foreground: 'primary' },
  onHero: { background: 'heroContainer', foreground: 'onHero' },
  plainOnHero: { background: 'transparent', foreground: 'onHeroSecondary' },
} satisfies Record<string, ColorPair>;

type IconButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, isDisabled && DISABLED_STYLE]}
    >
      <Icon icon={icon} color={foreground} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
