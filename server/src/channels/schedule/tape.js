import { isPause, lastSlotOf, lengthMsOf, slotAt } from './runs';

const ENTRIES_PER_RUN = 50;

/** Writes entries one after another into `runs`, from `startMs`, where `lastEntry` ended. */
export class Tape {
  runs = [];
  #openRun = null;
  #lastEntry;

  constructor(startMs, lastEntry) {
    this.endMs = startMs;
    this.#lastEntry = lastEntry;
  }

  endsWithProgramme() {
    return Boolean(this.#lastEntry) && !this.#lastEntry.isFiller;
  }

  add(entry) {
    if (!this.#openRun || this.#openRun.entries.length === ENTRIES_PER_RUN) {
      this.#openRun = { startMs: this.endMs, endMs: this.endMs, entries: [] };
      this.runs.push(this.#openRun);
    }
    this.#openRun.entries.push(entry);
    this.#lastEntry = entry;
    this.#lengthenBy(entry.lengthMs);
  }

  /** A pause that follows one of its kind only makes that one longer. */
  pauseUntil(untilMs, { isOffAir } = {}) {
    const lengthMs = untilMs - this.endMs;
    const last = this.#openRun?.entries.at(-1);
    if (lengthMs <= 0) {
      return;
    }
    if (last && isPause(last) && last.isOffAir === isOffAir) {
      last.lengthMs += lengthMs;
      this.#lengthenBy(lengthMs);
    } else {
      this.add({ itemId: null, lengthMs, isFiller: true, isOffAir });
    }
  }

  /**
   * Plays `entries` round and round, as far as whole ones go by `untilMs`, and returns
   * that run. It stops one sooner if it may not end with the last of them.
   */
  loop(entries, untilMs, mayEndWith = () => true) {
    const endless = { startMs: this.endMs, endMs: Infinity, entries };
    const last = slotAt([endless], slotAt([endless], untilMs).startMs - 1);
    const endMs = mayEndWith(last.entry) ? last.endMs : last.startMs;
    const run = { ...endless, endMs };
    this.runs.push(run);
    this.#openRun = null;
    this.#lastEntry = lastSlotOf([run]).entry;
    this.endMs = run.endMs;
    return run;
  }

  hasRoomToLoop(entries, untilMs) {
    return this.endMs + lengthMsOf(entries) <= untilMs;
  }

  #lengthenBy(lengthMs) {
    this.endMs += lengthMs;
    this.#openRun.endMs = this.endMs;
  }
}
