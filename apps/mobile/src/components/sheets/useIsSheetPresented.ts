import { use, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { SHEET_CLOSE_DURATION_MS, SheetSchedulerContext } from './sheetScheduler';

/** Follows `isOpen`, but waits for another sheet's dismissal and for this one's closing animation. */
export function useIsSheetPresented(isOpen: boolean): boolean {
  const scheduler = use(SheetSchedulerContext);
  const [isPresented, setIsPresented] = useState(false);

  // React runs every cleanup of a commit before its effects, so the order of siblings is irrelevant.
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    const cancelPresentation = scheduler.schedulePresentation(() => setIsPresented(true));
    return () => {
      cancelPresentation();
      scheduler.recordDismissalStart();
    };
  }, [isOpen, scheduler]);

  useEffect(() => {
    if (isOpen || !isPresented) {
      return;
    }
    const timer = setTimeout(() => setIsPresented(false), SHEET_CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isPresented]);

  return isPresented;
}
