// The distance at which a swipe gesture activates.
const MAX_TAP_DISTANCE_PIXELS = 10;

/**
 * A phone retains the layout of a covered screen. In a browser the navigator sets `display: none`,
 * so a covered FlashList measures each row as 0 high and mounts hundreds more to fill its viewport.
 */
export function retainCoveredScreenLayout(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(styleElement);
}

/** A swipe on a phone never presses the row, but a mouse drag ends with a click. */
export function ignoreClicksAfterDrags(): void {
  let pointerDownX = 0;

  function recordPointerDown(event: PointerEvent): void {
    pointerDownX = event.clientX;
  }

  function filterClick(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    if (!isKeyboardClick && Math.abs(event.clientX - pointerDownX) > MAX_TAP_DISTANCE_PIXELS) {
      event.stopPropagation();
    }
  }

  addEventListener('pointerdown', recordPointerDown, { capture: true });
  addEventListener('click', filterClick, { capture: true });
}
