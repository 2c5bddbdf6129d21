import { act, renderHook } from '@testing-library/react-native';
import { createHeadlessDevice } from '../../test/fakes/headlessDevice';
import { DeviceServicesContext } from '../device/DeviceServicesContext';
import { useToday } from './useToday';

function renderToday(deviceOptions) {
  const device = createHeadlessDevice(deviceOptions);
  const wrapper = ({ children }) => (
    <DeviceServicesContext value={device.services}>{children}</DeviceServicesContext>
  );
  return { device, result: renderHook(useToday, { wrapper }).result };
}

afterEach(() => {
  jest.useRealTimers();
});

test("returns the date in the device's time zone", () => {
  const { result } = renderToday({
    currentTime: '2027-01-08T12:00:00Z',
    timeZone: 'Pacific/Kiritimati',
  });

  expect(result.current).toBe('2027-01-09');
});

test('changes at local midnight', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T23:59:00-10:00') });
  const { result } = renderToday({ timeZone: 'Pacific/Honolulu' });

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-09');
});

test('changes when the app enters the foreground on a later day', () => {
  const { device, result } = renderToday({ currentTime: '2027-01-08T12:00:00Z' });
  device.setCurrentTime('2027-01-11T12:00:00Z');

  act(() => device.enterForeground());

  expect(result.current).toBe('2027-01-11');
});
