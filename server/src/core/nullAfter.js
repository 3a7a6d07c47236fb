import { setTimeout as sleep } from 'node:timers/promises';

/** Settles as `work` does, or with null once `waitMs` have passed. The work goes on. */
export const nullAfter = (waitMs, work) =>
  Promise.race([work, sleep(waitMs, null, { ref: false })]);
