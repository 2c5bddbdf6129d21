import { createContext, use } from 'react';

export const SHEET_OPEN_DURATION_MS = 280;
export const SHEET_CLOSE_DURATION_MS = 180;
// iOS dismisses the view controller of a Modal asynchronously, after the Modal has unmounted.
const NATIVE_DISMISSAL_DURATION_MS = 80;

type SheetScheduler = {
  /** Returns the function to call when the closing sheet's Modal has unmounted. */
  startDismissal: () => () => void;
  /** Calls `callback` when the current or the next dismissal has ended. */
  runAfterDismissal: (callback: () => void) => void;
  /** Calls `present` as soon as no sheet is being dismissed. Returns a function that cancels it. */
  schedulePresentation: (present: () => void) => () => void;
};

/** iOS ignores a view controller that is presented while another one is being dismissed. */
export function createSheetScheduler(): SheetScheduler {
  const pendingCallbacks = new Set<() => void>();
  let dismissalCount = 0;

  function endDismissal(): void {
    dismissalCount -= 1;
    if (dismissalCount === 0) {
      const callbacks = [...pendingCallbacks];
      pendingCallbacks.clear();
      callbacks.forEach((callback) => callback());
    }
  }

  return {
    startDismissal() {
      dismissalCount += 1;
      return () => void setTimeout(endDismissal, NATIVE_DISMISSAL_DURATION_MS);
    },
    runAfterDismissal: (callback) => void pendingCallbacks.add(callback),
    schedulePresentation(present) {
      if (dismissalCount === 0) {
        present();
      } else {
        pendingCallbacks.add(present);
      }
      return () => void pendingCallbacks.delete(present);
    },
  };
}

export const SheetSchedulerContext = createContext(createSheetScheduler());

/**
 * Returns a function that closes a sheet and calls `callback` once it is gone. Use it for anything
 * else that iOS presents: a modal screen, a picker, the share sheet or the browser.
 */
export function useCloseAndRun(onClose: () => void): (callback: () => void) => void {
  const scheduler = use(SheetSchedulerContext);
  return (callback) => {
    onClose();
    scheduler.runAfterDismissal(callback);
  };
}
