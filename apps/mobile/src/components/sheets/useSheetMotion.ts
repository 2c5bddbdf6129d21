import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_CLOSE_DURATION_MS, SHEET_OPEN_DURATION_MS } from './sheetScheduler';

const OPEN_TIMING = { duration: SHEET_OPEN_DURATION_MS, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: SHEET_CLOSE_DURATION_MS, easing: Easing.in(Easing.quad) };
const DRAG_ACTIVATION_DISTANCE = 6;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

type SheetMotion = {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  onPanelLayout: (event: LayoutChangeEvent) => void;
};

/** Slides and drags a sheet. `withTiming` skips the animation when the system reduces motion. */
export function useSheetMotion(isOpen: boolean, onClose: () => void): SheetMotion {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openFraction.set(isOpen ? withTiming(1, OPEN_TIMING) : withTiming(0, CLOSE_TIMING));
  }, [isOpen, openFraction]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // Also reset after a dismissal, because `onClose` may ask a question and keep the sheet open.
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return {
    scrimStyle,
    panelStyle,
    dragGesture,
    onPanelLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}
