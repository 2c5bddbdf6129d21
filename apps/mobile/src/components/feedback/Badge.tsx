import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { TONE_COLORS, type Tone } from './tone';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
}));
