import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TOGGLE_DURATION_MS = 150;

/** Draws the state of the switch that contains it. */
export function SwitchIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const thumbOffset = isChecked ? MAX_THUMB_OFFSET : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: TOGGLE_DURATION_MS }) }],
  }));

  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineStrong,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
