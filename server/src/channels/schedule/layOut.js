import once from 'lodash/once';
import { Bumpers } from './bumpers';
import {
  endsBy,
  fittingPoolOf,
  LONG_GAP_MS,
  whatFollowsIn,
  whatOpens,
} from './fitting';
import { History } from './history';
import { itemsToLoop } from './loops';
import { Picker } from './picker';
import { seededRandom } from './random';
import { turnOf, USUAL } from './rounds';
import { entriesInBrief, lastSlotOf, slotsOf } from './runs';
import { leastSlotMsOf, slotMsOf } from './slotLength';
import { Tape } from './tape';
import { timetableOf } from './timetable';

/** Each mix has its own random numbers, so that its shuffle is the same at any hour. */
function pickersOf(plan, history) {
  const usual = plan.usual && { ...plan.usual, pool: fittingPoolOf(plan) };
  const pickerOf = (mix, at) =>
    new Picker(mix, history, seededRandom(plan.seed + at + 1));
  const pickers = [usual, ...plan.blocks].filter(Boolean).map(pickerOf);
  return new Map(pickers.map(picker => [picker.mix.id, picker]));
}

/** Takes the first programme that passes one of `tests`, which are tried in their order. */
function pick(picker, tests, roomMs) {
  let picked;
  for (const fits of roomMs > 0 ? tests : []) {
    picked ??= picker.take(fits);
  }
  for (const fits of roomMs > LONG_GAP_MS ? tests : []) {
    picked ??= picker.takeSpare(fits);
  }
  return picked;
}

class Layout {
  constructor({ fromMs, toMs, earlierRuns, rounds }, plan) {
    this.toMs = toMs;
    this.earlierRuns = earlierRuns;
    this.hasMarks = Boolean(plan.startEveryMinutes);
    this.leastSlotMs = leastSlotMsOf(plan);
    this.timetable = timetableOf(plan, { fromMs, toMs });
    this.tape = new Tape(fromMs, lastSlotOf(earlierRuns)?.entry);
    this.random = seededRandom(plan.seed);
    this.bumpers = new Bumpers(plan.filler, this.random);
    this.pickers = pickersOf(plan, new History(rounds, earlierRuns));
  }

  layAll() {
    for (const showing of this.timetable.showings) {
      this.#layUsual(showing.startMs);
      this.#layBlock(showing);
    }
    this.#layUsual(Infinity);
    return this.tape.runs;
  }

  #layUsual(untilMs) {
    const picker = this.pickers.get(USUAL);
    if (picker) {
      this.#layMix(picker, untilMs, startMs => [endsBy(untilMs, startMs)]);
    } else {
      this.#goOffAir(untilMs);
    }
  }

  #layBlock(showing) {
    const { block, endMs } = showing;
    if (block.isOffAir) {
      this.#goOffAir(endMs);
      return;
    }
    const picker = this.pickers.get(block.id);
    if (this.#isBefore(endMs) && !this.#hadOpened(showing)) {
      this.#open(picker, showing);
    }
    if (!block.playsOne) {
      this.#layMix(picker, endMs, startMs => whatFollowsIn(showing, startMs));
    }
  }

  /** A block that is on time starts then, on a mark or not. */
  #open(picker, showing) {
    const isOnTime = this.tape.endMs === showing.startMs;
    const startMs = isOnTime ? showing.startMs : this.#nextMarkMs();
    const tests = whatOpens(showing, startMs);
    const picked = pick(picker, tests, showing.endMs - startMs);
    if (picked) {
      this.bumpers.fill(this.tape, startMs);
      this.tape.add(this.#entryOf(picker, picked));
    }
  }

  /** Plays a mix until `untilMs`. Once nothing passes `testsAt(startMs)`, the rest is a gap. */
  #layMix(picker, untilMs, testsAt) {
    const tryLoop = once(() => this.#loop(picker, untilMs));
    while (this.#isBefore(untilMs)) {
      const startMs = this.#nextMarkMs();
      const picked = pick(picker, testsAt(startMs), untilMs - startMs);
      if (!picked) {
        this.bumpers.fill(this.tape, this.#endOfGap(untilMs));
        return;
      }
      const entry = this.#entryOf(picker, picked);
      this.#leadUpTo(startMs, untilMs - startMs - entry.lengthMs);
      this.tape.add(entry);
      if (!this.hasMarks && picker.hasEndedRound()) {
        tryLoop();
      }
    }
  }

  /** Filler runs up to a mark. With no marks, one bumper parts two programmes if there is time. */
  #leadUpTo(startMs, spareMs) {
    if (this.hasMarks) {
      this.bumpers.fill(this.tape, startMs);
    } else if (this.tape.endsWithProgramme()) {
      const bumper = this.bumpers.take(spareMs);
      if (bumper) {
        this.tape.add(bumper);
      }
    }
  }

  #loop(picker, untilMs) {
    const endMs = Math.min(untilMs, this.toMs);
    const entries = itemsToLoop(picker, {
      roomMs: endMs - this.tape.endMs,
      turnMsOf: item => slotMsOf(item, this.leastSlotMs) + this.bumpers.meanMs,
      random: this.random,
    })
      .flatMap(item => [
        this.bumpers.take(Infinity),
        this.#entryOf(picker, { item }),
      ])
      .filter(Boolean);
    if (entries.length > 0 && this.tape.hasRoomToLoop(entries, endMs)) {
      // A last bumper could take the room that one more programme needs.
      const run = this.tape.loop(entries, endMs, entry => !entry.isFiller);
      picker.notePlayed(entriesInBrief([run]).map(turnOf).filter(Boolean));
    }
  }

  #goOffAir(untilMs) {
    if (this.#isBefore(untilMs)) {
      this.tape.pauseUntil(this.#endOfGap(untilMs), { isOffAir: true });
    }
  }

  #entryOf({ mix }, { item, isNew, isRerun }) {
    return {
      itemId: item.id,
      lengthMs: slotMsOf(item, this.leastSlotMs),
      blockId: mix.id === USUAL ? undefined : mix.id,
      isNew: isNew || undefined,
      isRerun: isRerun || undefined,
    };
  }

  /** The first slot found may be one that ran over from the block's last showing. */
  #hadOpened({ block, startMs }) {
    const wanted = entry => entry.blockId === block.id;
    const window = { fromMs: startMs, wanted, limit: 2 };
    const slots = slotsOf(this.earlierRuns, window);
    return slots.some(slot => slot.startMs >= startMs);
  }

  #nextMarkMs() {
    return this.timetable.markFrom(this.tape.endMs);
  }

  #isBefore(untilMs) {
    return this.tape.endMs < Math.min(untilMs, this.toMs);
  }

  #endOfGap(untilMs) {
    return untilMs === Infinity ? this.toMs : untilMs;
  }
}

/**
 * Runs from `fromMs` to the end of the slot that reaches `toMs`. They follow
 * `earlierRuns`, and each mix goes on with its round in `rounds`.
 */
export const layOut = (span, plan) => new Layout(span, plan).layAll();
