import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import { JOIN_NEXT_UNDER_MS } from '../../../../contract/channels';
import { Bumpers } from './bumpers';
import { endsBy, fittingBetweenBlocks, whatFitsIn } from './fitting';
import { Aired, Picker } from './picker';
import { seededRandom } from './random';
import { USUAL } from './rounds';
import { lastSlotOf, slotsOf } from './runs';
import { slotMsOf } from './slotLength';
import { Tape } from './tape';
import { MINUTE_MS } from './time';
import { timetableOf } from './timetable';

const LONE_CLIP_SLOT_MS = 5 * MINUTE_MS;
// Only clips play in loops. A loop holds a tenth of what it plays, within these counts.
const LOOPED_UNDER_MS = 2 * MINUTE_MS;
const LOOP_SIZE = { least: 100, most: 1000 };

/** A channel that has only one clip, and no clock to keep, gives it longer slots. */
function isLoneClip({ usual, blocks, filler, startEveryMinutes }) {
  const isPlain = blocks.length + filler.length === 0 && !startEveryMinutes;
  const [clip, other] = usual?.pool ?? [];
  return isPlain && !other && clip?.lengthMs < JOIN_NEXT_UNDER_MS;
}

class Layout {
  constructor({ fromMs, toMs, earlierRuns, rounds }, plan) {
    this.toMs = toMs;
    this.plan = plan;
    this.earlierRuns = earlierRuns;
    this.tape = new Tape(fromMs);
    this.timetable = timetableOf(plan, { fromMs, toMs });
    this.bumpers = new Bumpers(plan.filler, seededRandom(plan.seed));
    this.leastSlotMs = isLoneClip(plan) ? LONE_CLIP_SLOT_MS : undefined;
    const lastEntry = lastSlotOf(earlierRuns)?.entry;
    this.followsProgramme = Boolean(lastEntry) && !lastEntry.isFiller;

    this.usual = plan.usual && {
      ...plan.usual,
      pool: fittingBetweenBlocks(plan.usual.pool, this.timetable),
    };
    const aired = new Aired(earlierRuns);
    // Each mix has its own random numbers, so its shuffle is the same at any hour.
    this.pickers = new Map(
      [this.usual, ...plan.blocks].filter(Boolean).map((mix, at) => {
        const random = seededRandom(plan.seed + at + 1);
        const round = rounds[mix.id];
        return [mix, new Picker(mix, { round, aired, random })];
      }),
    );
  }

  layAll() {
    for (const showing of this.timetable.showings) {
      this.#layUsual(showing.startMs);
      this.#layBlock(showing);
    }
    this.#layUsual(Infinity);
    return this.tape.runs;
  }

  #isBefore(untilMs) {
    return this.tape.endMs < Math.min(untilMs, this.toMs);
  }

  #layUsual(untilMs) {
    if (!this.usual) {
      this.#goOffAir(untilMs);
    }
    while (this.#isBefore(untilMs)) {
      const startMs = this.timetable.markFrom(this.tape.endMs);
      const tests = [endsBy(untilMs, startMs)];
      if (this.#play(this.usual, { startMs, untilMs, tests })) {
        this.#loopIfDue(this.usual, untilMs);
      } else {
        this.#fillGap(untilMs);
      }
    }
  }

  #layBlock(showing) {
    const { block, endMs: untilMs } = showing;
    if (block.isOffAir) {
      this.#goOffAir(untilMs);
    }
    let isFirst = this.#isBefore(untilMs) && !this.#hadBegun(showing);
    while (this.#isBefore(untilMs) && (isFirst || !block.playsOne)) {
      const isOnTime = this.tape.endMs === showing.startMs;
      const startMs = isOnTime
        ? showing.startMs
        : this.timetable.markFrom(this.tape.endMs);
      const tests = whatFitsIn(showing, startMs, { isFirst });
      this.followsProgramme &&= !isOnTime;
      const hasPlayed = this.#play(block, { startMs, untilMs, tests });
      isFirst = false;
      if (block.playsOne) {
        return;
      }
      if (hasPlayed) {
        this.#loopIfDue(block, untilMs);
      } else {
        this.#fillGap(untilMs);
      }
    }
  }

  #hadBegun({ block, startMs }) {
    const wanted = entry => entry.blockId === block.id;
    return slotsOf(this.earlierRuns, {
      fromMs: startMs,
      wanted,
      limit: 2,
    }).some(slot => slot.startMs >= startMs);
  }

  /** Lays the first programme that passes one of `tests`. Returns whether there was one. */
  #play(mix, { startMs, untilMs, tests }) {
    const picker = this.pickers.get(mix);
    let picked = null;
    for (const fits of startMs < untilMs ? tests : []) {
      picked ??= picker.take(fits);
    }
    if (picked) {
      const entry = this.#entryOf(mix, picked);
      this.bumpers.fill(this.tape, startMs);
      this.#addBumperBetween(untilMs - startMs - entry.lengthMs);
      this.tape.add(entry);
      this.followsProgramme = true;
    }
    return Boolean(picked);
  }

  #entryOf({ id }, { item, isNew }) {
    return {
      itemId: item.id,
      lengthMs: slotMsOf(item, this.leastSlotMs),
      blockId: id === USUAL ? undefined : id,
      isNew: isNew || undefined,
    };
  }

  /** With no marks to wait for, programmes leave no gaps, so one bumper parts them. */
  #addBumperBetween(spareMs) {
    const isDue = this.followsProgramme && !this.plan.startEveryMinutes;
    const bumper = isDue && this.bumpers.take(spareMs);
    if (bumper) {
      this.tape.add(bumper);
    }
  }

  #loopIfDue(mix, untilMs) {
    const picker = this.pickers.get(mix);
    if (this.plan.startEveryMinutes || !picker.hasEndedRound()) {
      return;
    }
    const endMs = Math.min(untilMs, this.toMs);
    const meanMs = meanBy(mix.pool, item => slotMsOf(item, this.leastSlotMs));
    const count = (endMs - this.tape.endMs) / meanMs;
    if (meanMs >= LOOPED_UNDER_MS || count < 2 * LOOP_SIZE.least) {
      return;
    }
    const entries = picker
      .roundsToLoop(clamp(count / 10, LOOP_SIZE.least, LOOP_SIZE.most))
      .flatMap(item => [
        this.bumpers.take(Infinity),
        this.#entryOf(mix, { item }),
      ])
      .filter(Boolean);
    if (this.tape.hasRoomToLoop(entries, endMs)) {
      const run = this.tape.loop(entries, endMs);
      picker.noteLoop(run);
      this.followsProgramme = !lastSlotOf([run]).entry.isFiller;
    }
  }

  #endOfGap(untilMs) {
    return untilMs === Infinity ? this.toMs : untilMs;
  }

  #fillGap(untilMs) {
    this.bumpers.fill(this.tape, this.#endOfGap(untilMs));
    this.followsProgramme = false;
  }

  #goOffAir(untilMs) {
    if (this.#isBefore(untilMs)) {
      this.tape.pauseUntil(this.#endOfGap(untilMs), { isOffAir: true });
      this.followsProgramme = false;
    }
  }
}

/**
 * Runs from `fromMs` to the end of the slot that reaches `toMs`. They follow
 * `earlierRuns`, and each mix goes on with its round in `rounds`.
 */
export const layOut = (span, plan) => new Layout(span, plan).layAll();
