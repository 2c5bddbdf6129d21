import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import type { Action } from '../buttons/action';
import { TextLink } from '../buttons/TextLink';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export type ToastPillProps = { message: string; isError: boolean; action?: Action };

export function ToastPill({ message, isError, action }: ToastPillProps): ReactElement {
  const styles = useStyles();
  const color = isError ? 'onNegative' : 'background';
  return (
    <View style={[styles.pill, isError && styles.errorPill]}>
      {!action && <Icon icon={isError ? CircleAlert : CircleCheck} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <>
          <View style={styles.separator} />
          <TextLink {...action} color={color} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 18,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.text,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  errorPill: { backgroundColor: colors.negative },
  message: { flexShrink: 1, paddingVertical: 10 },
  separator: {
    width: 1,
    height: 20,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.background,
    opacity: 0.3,
  },
}));
