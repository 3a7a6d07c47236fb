import { msBetween } from '../core/clock';

// RFC 8216 has a new segment due within 1.5 times the target duration.
const TIMEOUT_IN_SEGMENTS = 3;
const MIN_TIMEOUT_SEC = 12;

/** Notices a live HLS playlist that goes on answering, but with nothing new. */
export class FreezeWatch {
  #seenByName = new Map();

  constructor(clock) {
    this.clock = clock;
  }

  /** Takes each loading of a playlist. */
  hasFrozen(name, text) {
    const numberAfter = pattern => Number(pattern.exec(text)?.[1] ?? 0);
    const endNo =
      numberAfter(/#EXT-X-MEDIA-SEQUENCE: ?(\d+)/) +
      text.split('#EXTINF').length;
    const now = this.clock.now();
    if (this.#seenByName.get(name)?.endNo !== endNo) {
      this.#seenByName.set(name, { endNo, since: now });
    }
    const timeoutSec = Math.max(
      MIN_TIMEOUT_SEC,
      TIMEOUT_IN_SEGMENTS * numberAfter(/#EXT-X-TARGETDURATION: ?(\d+)/),
    );
    const { since } = this.#seenByName.get(name);
    return msBetween(now, since) > timeoutSec * 1000;
  }
}
