import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

// The horizontal padding of a screen and of a card, on both sides.
const CARD_CONTENT_INSET = 64;

type LayoutWidth = { width: number; onLayout: (event: LayoutChangeEvent) => void };

/** Measures a view. Until its first layout, `width` is that of the content of a card. */
export function useLayoutWidth(): LayoutWidth {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that navigation has hidden reports a width of 0.
    if (layout.width > 0) {
      setMeasuredWidth(layout.width);
    }
  }

  return { width: measuredWidth ?? windowWidth - CARD_CONTENT_INSET, onLayout: handleLayout };
}
