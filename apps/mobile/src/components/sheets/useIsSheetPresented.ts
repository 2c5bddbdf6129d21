import { use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { SHEET_CLOSE_DURATION_MS, SheetSchedulerContext } from './sheetScheduler';

/** Follows `isOpen`, but waits for another sheet's dismissal and for this one's closing animation. */
export function useIsSheetPresented(isOpen: boolean): boolean {
  const scheduler = use(SheetSchedulerContext);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    return scheduler.schedulePresentation(() => setIsPresented(true));
  }, [isOpen, scheduler]);

  // A layout effect runs before the effect of another sheet that opens in the same commit.
  useLayoutEffect(() => {
    if (isOpen || !isPresented) {
      return;
    }
    const reportUnmount = scheduler.startDismissal();
    const timer = setTimeout(() => setIsPresented(false), SHEET_CLOSE_DURATION_MS);
    return () => {
      clearTimeout(timer);
      reportUnmount();
    };
  }, [isOpen, isPresented, scheduler]);

  return isPresented;
}
