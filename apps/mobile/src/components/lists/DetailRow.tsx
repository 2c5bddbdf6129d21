import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, type ColorToken } from '../../theme';
import { Icon } from '../icons/Icon';
import { joinLabels } from '../text/joinLabels';
import { Text } from '../text/Text';
import { RowAccessory } from './RowAccessory';
import { RowContainer } from './RowContainer';
import { DIVIDER_WIDTH } from './useRowStyles';

type DetailRowProps = {
  label: string;
  value?: string;
  valueColor?: ColorToken;
  /** An alternative to `value`, for a Badge. */
  trailing?: ReactNode;
  /** Shows what `onPress` does, in place of the chevron. */
  actionIcon?: LucideIcon;
  accessibilityHint?: string;
  onPress?: () => void;
};

/** A label and its value. A value that does not fit beside the label wraps under it. */
export function DetailRow({
  label,
  value,
  valueColor,
  trailing,
  actionIcon,
  accessibilityHint,
  onPress,
}: DetailRowProps): ReactElement {
  const styles = useStyles();
  return (
    <RowContainer
      aria-label={joinLabels(label, value)}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Text color="textSecondary" style={styles.text}>
          {label}
        </Text>
        <View style={styles.value}>
          {value !== undefined && (
            <Text weight="medium" color={valueColor} style={styles.text}>
              {value}
            </Text>
          )}
          {trailing}
          {actionIcon && <Icon icon={actionIcon} size={16} color="primary" />}
          {onPress && !actionIcon && <RowAccessory type="chevron" isChecked={false} />}
        </View>
      </View>
    </RowContainer>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: 46,
    marginHorizontal: spacing.lg,
    paddingVertical: 9,
    borderTopWidth: DIVIDER_WIDTH,
    borderColor: colors.outline,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
}));
