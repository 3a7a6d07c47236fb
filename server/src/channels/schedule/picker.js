import compact from 'lodash/compact';
import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import takeRight from 'lodash/takeRight';
import times from 'lodash/times';
import { inTurns } from './inTurns';
import { Round, turnOf } from './rounds';
import { entriesInBrief } from './runs';
import { restFor, shuffled } from './shuffled';

// An order gives a queue of what is left of a round. The queue's `take(fits)` gives its
// next item, or null if that has to wait. Once it `isSpent()`, another is made.
const ORDERS = { shuffle: shuffled, sequential: inTurns };

/** What a channel has played lately, in whichever mix. */
export class Aired {
  #places = new Map();
  #count = 0;

  constructor(runs = []) {
    for (const { itemId, isFiller } of entriesInBrief(runs)) {
      if (!isFiller) {
        this.note(itemId);
      }
    }
  }

  note(id) {
    this.#places.set(id, ++this.#count);
  }

  playsSince(id) {
    return this.#count - (this.#places.get(id) ?? -Infinity);
  }
}

/** Chooses a mix's programmes one by one, round after round. */
export class Picker {
  #mix;
  #round;
  #aired;
  #random;
  #queue = null;

  constructor(mix, { round, aired = new Aired(), random }) {
    this.#mix = mix;
    this.#round = new Round(round);
    this.#aired = aired;
    this.#random = random;
  }

  /** The next `{ item, isNew }` for which `fits(item)` holds, or null if none may play. */
  take(fits) {
    const item = this.#mix.pool.length > 0 && this.#openQueue().take(fits);
    if (!item) {
      return null;
    }
    const isNew = this.#isNew(item);
    this.#note(item.id);
    return { item, isNew };
  }

  /** Whether the item that was last taken ended a round. */
  hasEndedRound() {
    return Boolean(this.#queue?.isSpent()) && this.#waiting().length === 0;
  }

  /**
   * The items of whole rounds, at least `count` of them, which can play in a loop from the
   * end of a round. A shuffle keeps its last third last, so that nothing comes back early.
   */
  roundsToLoop(count) {
    const { pool, order } = this.#mix;
    const parts = order === 'shuffle' ? this.#partsOfLastRound() : [pool];
    return times(Math.ceil(count / pool.length), () =>
      parts.flatMap(part => this.#roundOf(part)),
    ).flat();
  }

  /** Takes note of a run that was made from `roundsToLoop`. */
  noteLoop(run) {
    for (const id of entriesInBrief([run]).map(turnOf).filter(Boolean)) {
      this.#note(id);
    }
    this.#queue = null;
  }

  #note(id) {
    this.#round.note(id);
    this.#aired.note(id);
  }

  #isNew(item) {
    return (
      item.isRecent &&
      !this.#round.remembers(item.id) &&
      this.#aired.playsSince(item.id) === Infinity
    );
  }

  #waiting() {
    return this.#mix.pool.filter(item => !this.#round.hasHadTurn(item.id));
  }

  #openQueue() {
    if (this.#queue && !this.#queue.isSpent()) {
      return this.#queue;
    }
    // An item whose turn is all that is left of a shuffle does not play twice running.
    const hasJustPlayed = item =>
      this.#mix.order === 'shuffle' && this.#aired.playsSince(item.id) === 0;
    if (this.#waiting().every(hasJustPlayed)) {
      this.#round.startNext();
    }
    const settings = keyBy(this.#mix.series, 'id');
    this.#queue = ORDERS[this.#mix.order]({
      pool: this.#mix.pool,
      inARowOf: seriesId => settings[seriesId]?.inARow ?? 1,
      isNew: item => this.#isNew(item),
      round: this.#round,
      aired: this.#aired,
      random: this.#random,
    });
    return this.#queue;
  }

  #partsOfLastRound() {
    const { pool } = this.#mix;
    const byId = keyBy(pool, 'id');
    const played = compact([...this.#round.played].map(id => byId[id]));
    const lastThird = takeRight(played, restFor(pool));
    return [difference(pool, lastThird), lastThird];
  }

  #roundOf(pool) {
    const picker = new Picker({ ...this.#mix, pool }, { random: this.#random });
    return pool.map(() => picker.take(() => true).item);
  }
}
