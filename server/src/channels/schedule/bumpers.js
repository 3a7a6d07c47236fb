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
    this.#queue = sample(pool, MOST_IN_USE, random).map(item => ({
      itemId: item.id,
      lengthMs: slotMsOf(item),
      isFiller: true,
    }));
    this.#random = random;
  }

  /** An entry that lasts at most `roomMs`, or null. */
  take(roomMs) {
    const place = this.#queue.findIndex(entry => entry.lengthMs <= roomMs);
    if (place === -1) {
      return null;
    }
    const [entry] = this.#queue.splice(place, 1);
    const { length } = this.#queue;
    const fromBack = Math.floor((this.#random() * length) / 2);
    this.#queue.splice(length - fromBack, 0, entry);
    return entry;
  }

  /** Fills a tape up to `untilMs`, with a pause for what no bumper fits. */
  fill(tape, untilMs) {
    let row = [];
    let entry = this.take(untilMs - tape.endMs);
    while (entry) {
      tape.add(entry);
      row.push(entry);
      if (row.length === MOST_IN_A_ROW && tape.hasRoomToLoop(row, untilMs)) {
        tape.loop(row, untilMs);
        row = [];
      }
      entry = this.take(untilMs - tape.endMs);
    }
    tape.pauseUntil(untilMs);
  }
}
