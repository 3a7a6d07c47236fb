import meanBy from 'lodash/meanBy';
import { sample } from './random';
import { slotMsOf } from './slotLength';

const MOST_IN_USE = 1000;
// A gap that takes more than this many plays them again.
const MOST_IN_A_ROW = 30;

/** Chooses filler. It goes round the pool at random, and passes over what is too long. */
export class Bumpers {
  #queue;
  #random;

  constructor(pool, random) {
    this.#queue = sample(pool, { count: MOST_IN_USE, random }).map(item => ({
      itemId: item.id,
      lengthMs: slotMsOf(item),
      isFiller: true,
    }));
    this.#random = random;
    this.meanMs = pool.length > 0 ? meanBy(this.#queue, 'lengthMs') : 0;
  }

  /** An entry that lasts at most `roomMs`, if there is one. */
  take(roomMs) {
    const place = this.#queue.findIndex(entry => entry.lengthMs <= roomMs);
    if (place === -1) {
      return undefined;
    }
    // It goes back somewhere in the later half.
    const [entry] = this.#queue.splice(place, 1);
    const { length } = this.#queue;
    const fromBack = Math.floor((this.#random() * length) / 2);
    this.#queue.splice(length - fromBack, 0, entry);
    return entry;
  }

  /** Fills a tape up to `untilMs`, with a pause for what no bumper fits. */
  fill(tape, untilMs) {
    while (tape.endMs < untilMs) {
      const row = this.#rowFor(untilMs - tape.endMs);
      if (row.length === MOST_IN_A_ROW) {
        tape.loop(row, untilMs);
      } else {
        row.forEach(entry => tape.add(entry));
        tape.pauseUntil(untilMs);
      }
    }
  }

  #rowFor(roomMs) {
    const row = [];
    let leftMs = roomMs;
    while (row.length < MOST_IN_A_ROW) {
      const entry = this.take(leftMs);
      if (!entry) {
        break;
      }
      row.push(entry);
      leftMs -= entry.lengthMs;
    }
    return row;
  }
}
