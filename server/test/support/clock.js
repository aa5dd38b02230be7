import { DateTime } from 'luxon';
import { vi } from 'vitest';

/** Moves Date forward by a luxon duration, for the in-process server too. Timers stay real. */
export function advanceClock(duration) {
  vi.setSystemTime(DateTime.now().plus(duration).toJSDate());
}
