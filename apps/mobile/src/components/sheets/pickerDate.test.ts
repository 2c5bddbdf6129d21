import { convertFromPickerDate, convertToPickerDate } from './pickerDate';

afterEach(() => globalThis.setProcessTimeZone('UTC'));

describe.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('in the time zone %s', (timeZone) => {
  beforeEach(() => globalThis.setProcessTimeZone(timeZone));

  test('shows a stored date on the same day of the calendar', () => {
    expect(convertToPickerDate('2026-03-14').toDateString()).toBe('Sat Mar 14 2026');
  });

  test.each([0, 23])('stores the day that the calendar reports at hour %i', (hour) => {
    expect(convertFromPickerDate(new Date(2026, 2, 14, hour))).toBe('2026-03-14');
  });
});
