import { Duration, type DurationLike } from 'luxon';

/** Follows the system time until it is set or advanced, and then stays fixed. */
export function createFakeClock(initialTime?: string) {
  let fixedTime = initialTime;
  const getNow = () => (fixedTime === undefined ? new Date() : new Date(fixedTime));
  return {
    getNow,
    setTime(time: string) {
      fixedTime = time;
    },
    advanceTime(duration: DurationLike) {
      const durationMs = Duration.fromDurationLike(duration).toMillis();
      fixedTime = new Date(getNow().getTime() + durationMs).toISOString();
    },
  };
}
