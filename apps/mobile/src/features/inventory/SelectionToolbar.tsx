import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISABLED_STYLE, Icon, PressableOpacity, Text, type Action } from '../../components';
import { createThemedStyles, type ColorToken } from '../../theme';

// The largest scale at which five labels fit a 320 pt screen.
const MAX_LABEL_FONT_SCALE = 1.1;

export type ToolbarAction = Required<Action> & { color?: ColorToken };

type SelectionToolbarProps = { actions: readonly ToolbarAction[]; isDisabled: boolean };

export function SelectionToolbar({ actions, isDisabled }: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {actions.map(({ label, icon, color = 'primary', onPress }) => (
        <PressableOpacity
          key={label}
          aria-label={`${label}, selected items`}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.button, isDisabled && DISABLED_STYLE]}
        >
          <Icon icon={icon} color={color} />
          <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {label}
          </Text>
        </PressableOpacity>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
