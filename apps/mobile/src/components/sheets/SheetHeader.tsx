import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import type { Tone } from '../feedback/tone';
import { IconTile } from '../icons/IconTile';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { Text } from '../text/Text';

export type SheetHeaderProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
};

export function SheetHeader({ title, subtitle, icon, iconTone }: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.header}>
      <View style={styles.dragHandle} />
      {icon && !isShortWindow && <IconTile icon={icon} tone={iconTone} size="large" />}
      <View style={styles.texts}>
        <Text variant="title" role="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineStrong,
    opacity: 0.5,
  },
  texts: { paddingHorizontal: spacing.xs },
}));
