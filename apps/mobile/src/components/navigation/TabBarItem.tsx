import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { PressableOpacity } from '../buttons/PressableOpacity';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

const MAX_BADGE_COUNT = 99;
// A label has a fifth of the screen's width, so it cannot follow larger font scales.
const MAX_FONT_SCALE = 1.2;

export type Tab = {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  /** The number of items to review. The badge is hidden at 0. */
  badgeCount?: number;
  onPress: () => void;
};

export function TabBarItem({
  label,
  icon,
  isSelected,
  badgeCount = 0,
  onPress,
}: Tab): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <PressableOpacity
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to review` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.2 : 1.8} />
      <Text
        variant="label"
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="label" weight="bold" color="onNegative" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  badge: {
    position: 'absolute',
    top: -2,
    left: '50%',
    marginLeft: 6,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.negative,
  },
}));
