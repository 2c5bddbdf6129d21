import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme, useHasLargeText } from '../../theme';
import type { Action } from '../buttons/action';
import { TextLink } from '../buttons/TextLink';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { TONE_COLORS, type Tone } from './tone';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A figure at the end of the banner. */
  value?: string;
  action?: Action;
};

export function Banner({
  message,
  tone = 'neutral',
  icon,
  value,
  action,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { background, foreground } = TONE_COLORS[tone];
  const isError = tone === 'negative';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <View style={[styles.content, !hasLargeText && styles.columns]}>
        <Text
          variant="control"
          color={foreground}
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'off' : 'polite'}
          style={styles.message}
        >
          {message}
        </Text>
        {value !== undefined && (
          <Text variant="control" weight="semibold" color={foreground} isTabular>
            {value}
          </Text>
        )}
        {action && <TextLink {...action} variant="control" color={foreground} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
}));
