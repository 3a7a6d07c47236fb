/** The server's time, in a part that a test can replace. */
export class Clock {
  now() {
    return new Date();
  }
}

/** The time between two readings of the clock. Setting it back counts as time gone by. */
export const msBetween = (one, other) => Math.abs(one - other);
