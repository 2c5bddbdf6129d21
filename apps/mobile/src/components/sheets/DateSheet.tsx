import { MIN_CALENDAR_DATE, type CalendarDate } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useFormatters } from '../../formatting/useFormatters';
import { createThemedStyles } from '../../theme';
import { Button } from '../buttons/Button';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { BottomSheet, type SheetVisibilityProps } from './BottomSheet';
import { convertFromPickerDate, convertToPickerDate } from './pickerDate';

// The calendar is in the language of the app. Only its first weekday follows the device's region.
const CALENDAR_LOCALE = 'en';
const SUNDAY_FIRST_REGION_PATTERN = /-(US|CA|MX|BR|JP|KR|TW|HK|IN|IL|PH|ZA)\b/;
const MAX_PICKER_DATE = '2100-12-31';

registerTranslation(CALENDAR_LOCALE, en);

type DateSheetProps = SheetVisibilityProps & {
  title: string;
  value: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

/** A calendar. Selecting a day closes the sheet. */
export function DateSheet({
  value,
  minDate = MIN_CALENDAR_DATE,
  maxDate = MAX_PICKER_DATE,
  onChange,
  ...sheetProps
}: DateSheetProps): ReactElement {
  const styles = useStyles();
  const { locale, getToday } = useFormatters();
  const today = getToday();
  const isShortWindow = useIsShortWindow();
  const hasTodayButton = !isShortWindow && minDate <= today && today <= maxDate;
  const startDate = convertToPickerDate(minDate);
  const endDate = convertToPickerDate(maxDate);

  function selectDate(date: CalendarDate): void {
    sheetProps.onClose();
    onChange(date);
  }

  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={false}
      footer={
        hasTodayButton && (
          <Button label="Today" variant="tonal" isCompact onPress={() => selectDate(today)} />
        )
      }
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={CALENDAR_LOCALE}
          startWeekOnMonday={!SUNDAY_FIRST_REGION_PATTERN.test(locale)}
          date={value === null ? undefined : convertToPickerDate(value)}
          validRange={{ startDate, endDate }}
          startYear={startDate.getFullYear()}
          endYear={endDate.getFullYear()}
          onChange={({ date }) => date && selectDate(convertFromPickerDate(date))}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  // The calendar fills its parent. This height fits its header and six weeks.
  calendar: {
    height: 436,
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
