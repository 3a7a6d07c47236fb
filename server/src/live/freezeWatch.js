import { msBetween } from '../core/clock';

// RFC 8216 has a new segment due within 1.5 times the target duration.
const PATIENCE_IN_SEGMENTS = 3;
const MIN_PATIENCE_SEC = 12;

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
    const patienceSec = Math.max(
      MIN_PATIENCE_SEC,
      PATIENCE_IN_SEGMENTS * numberAfter(/#EXT-X-TARGETDURATION: ?(\d+)/),
    );
    const { since } = this.#seenByName.get(name);
    return msBetween(now, since) > patienceSec * 1000;
  }
}
