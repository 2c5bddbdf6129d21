import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText, type ColorToken } from '../../theme';
import { DISABLED_STYLE } from '../buttons/PressableSurface';
import type { Tone } from '../feedback/tone';
import { IconTile } from '../icons/IconTile';
import { joinLabels } from '../text/joinLabels';
import { RowTitle } from '../text/RowTitle';
import { Text } from '../text/Text';
import { RowAccessory, type AccessoryType } from './RowAccessory';
import { RowContainer } from './RowContainer';
import { useRowStyles } from './useRowStyles';

type ListRowProps = {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Makes the row and its icon as large as those of an ItemRow. */
  isLarge?: boolean;
  /** An alternative to `icon`. */
  leading?: ReactNode;
  /** Drawn before the accessory, for a Badge. */
  trailing?: ReactNode;
  /** Defaults to `chevron` when `onPress` is set. */
  accessory?: AccessoryType;
  /** The state of a `switch`, `radio`, `checkbox` or `disclosure`. The whole row is the control. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  iconTone,
  isLarge = false,
  leading,
  trailing,
  onPress,
  accessory = onPress ? 'chevron' : 'none',
  isChecked = false,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const hasLargeText = useHasLargeText();
  const isCheckable = accessory === 'switch' || accessory === 'radio' || accessory === 'checkbox';
  const valueText = value !== undefined && (
    <Text color="textSecondary" style={!hasLargeText && styles.trailingValue}>
      {value}
    </Text>
  );

  return (
    <RowContainer
      role={isCheckable ? accessory : 'button'}
      aria-label={joinLabels(title, subtitle, value)}
      aria-checked={isCheckable ? isChecked : undefined}
      aria-expanded={accessory === 'disclosure' ? isChecked : undefined}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View style={[rowStyles.row, isDisabled && DISABLED_STYLE]}>
        {icon && <IconTile icon={icon} tone={iconTone} size={isLarge ? 'medium' : 'small'} />}
        {leading}
        <View style={[rowStyles.body, isLarge && rowStyles.tallBody]}>
          <View style={rowStyles.texts}>
            <RowTitle title={title} titleColor={titleColor} subtitle={subtitle} />
            {hasLargeText && valueText}
          </View>
          {!hasLargeText && valueText}
          {trailing && <View>{trailing}</View>}
          <RowAccessory type={accessory} isChecked={isChecked} />
        </View>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({ trailingValue: { maxWidth: '60%', textAlign: 'right' } });
