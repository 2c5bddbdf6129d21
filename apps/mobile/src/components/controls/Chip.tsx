import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import type { Action } from '../buttons/action';
import { PressableOpacity } from '../buttons/PressableOpacity';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

type ChipProps = Action & { isSelected?: boolean; accessibilityLabel?: string };

/** A filter, a sort order or a suggestion. `icon` follows the label. */
export function Chip({
  label,
  icon,
  onPress,
  isSelected = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <PressableOpacity aria-label={accessibilityLabel} aria-selected={isSelected} onPress={onPress}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon icon={icon} size={14} color={color} strokeWidth={2.4} />}
      </View>
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
