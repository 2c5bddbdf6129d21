import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../icons/Icon';
import { Text, type TextProps } from '../text/Text';
import type { Action } from './action';
import { PressableOpacity } from './PressableOpacity';

type TextLinkProps = Action & Pick<TextProps, 'color' | 'variant' | 'accessibilityLabel'>;

/** A text button with no padding, which aligns with the text around it. `icon` is at the end. */
export function TextLink({
  label,
  icon,
  onPress,
  color = 'primary',
  variant,
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  return (
    <PressableOpacity aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Text variant={variant} weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} size={18} color={color} />}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  label: { flexShrink: 1 },
});
