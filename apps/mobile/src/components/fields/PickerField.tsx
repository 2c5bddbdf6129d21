import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { PressableSurface } from '../buttons/PressableSurface';
import { Icon } from '../icons/Icon';
import { joinLabels } from '../text/joinLabels';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { FIELD_PADDING, FieldBox } from './FieldBox';

type PickerFieldProps = Pick<FieldProps<unknown>, 'label' | 'error' | 'hint'> & {
  /** The placeholder is shown while this is undefined. */
  valueText: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: LucideIcon | null;
  onPress: () => void;
  /** Replaces the icon with a button that clears the value. */
  onClear?: () => void;
};

/** A field that shows a value and opens a sheet to change it. */
export function PickerField({
  label,
  error,
  hint,
  valueText,
  placeholder = 'Choose',
  leading,
  icon = ChevronDown,
  onPress,
  onClear,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const text = valueText ?? placeholder;
  const color = valueText === undefined ? 'textSecondary' : 'text';

  return (
    <Field label={label} error={error} hint={hint}>
      <FieldBox isFocused={false} hasError={error !== undefined}>
        <PressableSurface
          aria-label={joinLabels(label, text)}
          accessibilityHint={error ?? hint}
          onPress={onPress}
          style={styles.button}
        >
          <View style={styles.content}>
            {leading}
            <Text variant="input" color={color} numberOfLines={2} style={styles.text}>
              {text}
            </Text>
            {icon && !onClear && <Icon icon={icon} size={18} color="textSecondary" />}
          </View>
        </PressableSurface>
        {onClear && (
          <IconButton
            icon={X}
            variant="plain"
            accessibilityLabel={`Clear ${label}`}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', borderRadius: radius.control },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
