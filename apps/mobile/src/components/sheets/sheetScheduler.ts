import { createContext } from 'react';

export const SHEET_CLOSE_DURATION_MS = 180;

// iOS dismisses the view controller of a Modal asynchronously, after the Modal has unmounted.
const NATIVE_DISMISSAL_MARGIN_MS = 80;
const DISMISSAL_DURATION_MS = SHEET_CLOSE_DURATION_MS + NATIVE_DISMISSAL_MARGIN_MS;

type SheetScheduler = {
  recordDismissalStart: () => void;
  /** Calls `present` as soon as no sheet is being dismissed. Returns a function that cancels it. */
  schedulePresentation: (present: () => void) => () => void;
};

/** iOS ignores a Modal that is presented while another one is being dismissed. */
export function createSheetScheduler(): SheetScheduler {
  let dismissalEndTimeMs = 0;
  return {
    recordDismissalStart() {
      dismissalEndTimeMs = performance.now() + DISMISSAL_DURATION_MS;
    },
    schedulePresentation(present) {
      const delayMs = dismissalEndTimeMs - performance.now();
      if (delayMs <= 0) {
        present();
        return () => undefined;
      }
      const timer = setTimeout(present, delayMs);
      return () => clearTimeout(timer);
    },
  };
}

export const SheetSchedulerContext = createContext(createSheetScheduler());

/**
 * Calls `callback` once a sheet that was just closed is gone. Use it for anything else that iOS
 * presents: a modal screen, a picker, the share sheet or the browser.
 */
export function runAfterSheetCloses(callback: () => void): void {
  setTimeout(callback, DISMISSAL_DURATION_MS);
}
