/**
 * Sets the time to `moment`. From then on it passes only while a test waits, so a slow
 * computer sees the same countdowns and toasts as a quick one, at any hour of any day.
 */
export const stopClockAt = moment =>
  jest.useFakeTimers({
    now: new Date(moment),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate', 'clearImmediate'],
  });

/** Noon on a Wednesday, in whatever zone the computer is. */
export const MIDWEEK_NOON = '2027-01-06T12:00';
