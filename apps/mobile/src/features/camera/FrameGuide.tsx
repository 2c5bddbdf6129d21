import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

const STROKE_WIDTH = 4;

const CORNER_POSITIONS = [
  { top: 0, left: 0, rotate: '0deg' },
  { top: 0, right: 0, rotate: '90deg' },
  { bottom: 0, right: 0, rotate: '180deg' },
  { bottom: 0, left: 0, rotate: '270deg' },
];

/** Four corner marks, centered in the free height of the parent. The photo is not cropped to them. */
export function FrameGuide({ isSquare }: { isSquare: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.frame, isSquare && styles.squareFrame]}>
        {CORNER_POSITIONS.map(({ rotate, ...position }) => (
          <View key={rotate} style={[styles.corner, position, { transform: [{ rotate }] }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
    pointerEvents: 'none',
  },
  frame: { flex: 1, width: '100%', maxWidth: 300, maxHeight: 420 },
  squareFrame: { maxHeight: 300 },
  corner: {
    position: 'absolute',
    width: 46,
    height: 46,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radius.card,
    borderColor: colors.heroAccent,
  },
}));
