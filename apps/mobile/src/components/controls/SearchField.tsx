import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, TYPOGRAPHY } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { ThemedInput } from '../fields/ThemedInput';
import { Icon } from '../icons/Icon';

type SearchFieldProps = {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChange: (query: string) => void;
};

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <ThemedInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel="Clear text"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: { fontSize: TYPOGRAPHY.body.fontSize, paddingHorizontal: spacing.sm },
}));
