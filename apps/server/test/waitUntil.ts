import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Calls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met: timeoutMs=${timeoutMs}, condition=${String(getValue)}`);
}
