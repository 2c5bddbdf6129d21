import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, PressableOpacity, Text } from '../../components';
import { createThemedStyles } from '../../theme';

const BADGE_SIZE = 30;

type AddPhotoTileProps = {
  /** A count above 1 replaces the badge's icon. */
  photoCount?: number;
  onPress: () => void;
  /** The tile. */
  children: ReactNode;
};

/** Makes a tile a button, with a camera badge on its corner. */
export function AddPhotoTile({
  photoCount = 0,
  onPress,
  children,
}: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  const label = photoCount > 0 ? `Photos, ${photoCount}` : 'Add a photo';
  return (
    <PressableOpacity aria-label={label} onPress={onPress} style={styles.button}>
      {children}
      <View style={styles.badge}>
        {photoCount > 1 ? (
          <Text variant="captionStrong" maxFontSizeMultiplier={1}>
            {photoCount}
          </Text>
        ) : (
          <Icon icon={Camera} size={15} color="textSecondary" />
        )}
      </View>
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  button: { alignSelf: 'flex-start' },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
