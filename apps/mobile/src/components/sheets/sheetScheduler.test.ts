import { createSheetScheduler } from './sheetScheduler';

let scheduler;
let callback;

beforeEach(() => {
  jest.useFakeTimers();
  scheduler = createSheetScheduler();
  callback = jest.fn();
});

afterEach(() => jest.useRealTimers());

test('defers a callback for as long as the closing sheet is mounted', () => {
  scheduler.runAfterDismissal(callback);
  scheduler.startDismissal();

  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

test('runs a callback after the closing sheet has unmounted', () => {
  scheduler.runAfterDismissal(callback);
  const reportUnmount = scheduler.startDismissal();

  reportUnmount();
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not run a cancelled presentation', () => {
  const reportUnmount = scheduler.startDismissal();
  const cancelPresentation = scheduler.schedulePresentation(callback);

  cancelPresentation();
  reportUnmount();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
