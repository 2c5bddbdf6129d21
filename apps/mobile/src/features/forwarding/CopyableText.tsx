import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, PressableSurface, Text } from '../../components';
import { useCopyText } from '../../device/useCopyText';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';

type CopyableTextProps = {
  /** What `text` is, for screen readers. */
  name: string;
  text: string;
  variant?: 'captionStrong' | 'title';
};

export function CopyableText({
  name,
  text,
  variant = 'captionStrong',
}: CopyableTextProps): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <PressableSurface
      aria-label={`Copy ${name}, ${text}`}
      onPress={() => copyText(text)}
      style={styles.box}
    >
      <View style={styles.content}>
        <Text variant={variant} style={styles.text}>
          {text}
        </Text>
        <Icon icon={Copy} size={18} color="primary" />
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  box: { borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
  },
  text: { flex: 1 },
}));
