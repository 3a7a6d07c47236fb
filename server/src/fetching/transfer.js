/** The requests of one transfer, which is given up once the host has been silent for too long. */
export class Transfer extends AbortController {
  constructor(silenceMs) {
    super();
    this.silenceMs = silenceMs;
  }

  timeOut() {
    this.abort(new DOMException('Too slow', 'TimeoutError'));
  }

  /** Only waiting counts as silence, so a paused player loses nothing. */
  async waitFor(answer) {
    const timer = setTimeout(() => this.timeOut(), this.silenceMs);
    try {
      return await answer;
    } catch (error) {
      throw this.signal.reason ?? error;
    } finally {
      clearTimeout(timer);
    }
  }
}
