import { inTurns } from './inTurns';
import { shuffled } from './shuffled';
import { Streak } from './streak';

// An order makes a queue from what is left of a round:
//   take(fits)       gives the next item, if `fits(item)` allows one
//   takeSpare(fits)  looks further, and may give one that has had its turn
//   isSpent()        says that it is time to make another
const ORDERS = { shuffle: shuffled, sequential: inTurns };

/** Chooses a mix's programmes one by one, round after round. */
export class Picker {
  #history;
  #streak;
  #random;
  #queue = null;

  constructor(mix, history, random) {
    this.mix = mix;
    this.round = history.roundOf(mix.id);
    this.#history = history;
    this.#streak = new Streak(mix, this.round);
    this.#random = random;
  }

  /** The next `{ item, isNew, isRerun }` for which `fits(item)` holds, if there is one. */
  take(fits) {
    return this.#picked(this.#openQueue()?.take(fits));
  }

  /** The same, for when `take` gave nothing and the gap would be a long one. */
  takeSpare(fits) {
    return this.#picked(this.#openQueue()?.takeSpare(fits));
  }

  /** Whether the item that was last taken ended a round. */
  hasEndedRound() {
    return Boolean(this.#queue?.isSpent()) && this.#haveAllHadTurns();
  }

  /** Takes note of items that play without having been taken here, as in a loop. */
  notePlayed(ids) {
    ids.forEach(id => this.#history.note(this.mix.id, id));
    this.#streak = new Streak(this.mix, this.round);
    this.#queue = null;
  }

  #picked(item) {
    if (!item) {
      return undefined;
    }
    const isNew = this.#history.isNew(item);
    const isRerun = this.round.hasHadTurn(item.id);
    this.#history.note(this.mix.id, item.id, { isRerun });
    this.#streak.note(item);
    return { item, isNew, isRerun };
  }

  #haveAllHadTurns() {
    return this.mix.pool.every(item => this.round.hasHadTurn(item.id));
  }

  #openQueue() {
    const { pool, order } = this.mix;
    if (pool.length > 0 && (!this.#queue || this.#queue.isSpent())) {
      if (this.#haveAllHadTurns()) {
        this.round.startNext();
        this.#streak.end();
      }
      this.#queue = ORDERS[order]({
        pool,
        round: this.round,
        streak: this.#streak,
        aired: this.#history.aired,
        isNew: item => this.#history.isNew(item),
        random: this.#random,
      });
    }
    return this.#queue;
  }
}
