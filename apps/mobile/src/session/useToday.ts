import { getCalendarDate, type CalendarDate } from '@inventory/core';
import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '../device/DeviceServicesContext';

function calculateMsUntilMidnight(currentTime: Date): number {
  const midnight = DateTime.fromJSDate(currentTime).plus({ days: 1 }).startOf('day');
  return midnight.toMillis() - currentTime.getTime();
}

/** Returns the device's date. Call it once per screen and pass the date to the rows. */
export function useToday(): CalendarDate {
  const { getCurrentTime, foreground } = useDeviceServices();
  const [today, setToday] = useState(() => getCalendarDate(getCurrentTime(), 'system'));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateToday(): void {
      const currentTime = getCurrentTime();
      setToday(getCalendarDate(currentTime, 'system'));
      clearTimeout(timer);
      timer = setTimeout(updateToday, calculateMsUntilMidnight(currentTime));
    }

    updateToday();
    // Timers are suspended in the background, where the time zone can change too.
    const unsubscribe = foreground.subscribe(updateToday);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [getCurrentTime, foreground]);

  return today;
}
