/** The server's time, in a part that a test can replace. */
export class Clock {
  now() {
    return new Date();
  }
}
