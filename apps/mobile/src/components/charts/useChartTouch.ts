import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { Position } from './chartGeometry';

// A finger covers the chart, so the value stays readable for a moment after it lifts.
const RELEASE_DELAY_MS = 2000;

type ChartTouch = { touchedIndex: number | null; touchHandlers: GestureResponderHandlers };

/**
 * Tracks the datum under the finger. The children of the view that gets `touchHandlers` must ignore
 * pointer events, because a touch's location is relative to the view that it hit.
 */
export function useChartTouch(
  findIndex: (position: Position) => number | null,
  onSelect?: (index: number) => void,
): ChartTouch {
  const { haptics } = useDeviceServices();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const [isTouching, setIsTouching] = useState(false);
  const hasDraggedRef = useRef(false);

  useEffect(() => {
    if (isTouching || touchedIndex === null) {
      return;
    }
    const timer = setTimeout(() => setTouchedIndex(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTouching, touchedIndex]);

  function findEventIndex({ nativeEvent }: GestureResponderEvent): number | null {
    return findIndex({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  }

  function handleTouch(event: GestureResponderEvent): void {
    const index = findEventIndex(event);
    if (isTouching && index !== touchedIndex) {
      hasDraggedRef.current = true;
      haptics.playFeedback('selection');
    }
    setIsTouching(true);
    setTouchedIndex(index);
  }

  function handleTouchStart(event: GestureResponderEvent): void {
    hasDraggedRef.current = false;
    handleTouch(event);
  }

  function handleRelease(event: GestureResponderEvent): void {
    const index = findEventIndex(event);
    setIsTouching(false);
    if (index !== null && !hasDraggedRef.current) {
      onSelect?.(index);
    }
  }

  function handleScrollStart(): void {
    setIsTouching(false);
    setTouchedIndex(null);
  }

  return {
    touchedIndex,
    touchHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: handleTouchStart,
      onResponderMove: handleTouch,
      onResponderRelease: handleRelease,
      onResponderTerminationRequest: () => true,
      onResponderTerminate: handleScrollStart,
    },
  };
}
