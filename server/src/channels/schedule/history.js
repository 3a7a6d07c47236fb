import { PlayLog } from './playLog';
import { Round } from './rounds';
import { entriesInBrief } from './runs';

/** What a channel has played so far: each mix's round, and what `aired` in `runs` from any mix. */
export class History {
  #rounds;

  constructor(rounds = {}, runs = []) {
    this.#rounds = new Map(
      Object.entries(rounds).map(([id, round]) => [id, new Round(round)]),
    );
    this.aired = new PlayLog(
      entriesInBrief(runs)
        .filter(entry => !entry.isFiller)
        .map(entry => entry.itemId),
    );
  }

  roundOf(mixId) {
    if (!this.#rounds.has(mixId)) {
      this.#rounds.set(mixId, new Round());
    }
    return this.#rounds.get(mixId);
  }

  note(mixId, itemId, how) {
    this.roundOf(mixId).note(itemId, how);
    this.aired.note(itemId);
  }

  /** A recent arrival is new until some mix has given it a turn. */
  isNew({ id, isRecent }) {
    if (!isRecent) {
      return false;
    }
    for (const round of this.#rounds.values()) {
      if (round.log.has(id)) {
        return false;
      }
    }
    return true;
  }
}
