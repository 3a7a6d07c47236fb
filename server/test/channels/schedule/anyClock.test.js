import assert from 'node:assert/strict';
import { test } from 'node:test';
import memoize from 'lodash/memoize';
import { fittingPoolOf } from '../../../src/channels/schedule/fitting';
import { mixIdOf, turnOf } from '../../../src/channels/schedule/rounds';
import { isProgramme, MINUTE_MS } from './support/plans';
import { atEveryStep } from './support/stories';
import { markFrom, showingsOf } from './support/wallTime';

// These hold for any channel, through edits, new and lost files, downtime and clock changes.

const HALF_HOUR_MS = 30 * MINUTE_MS;

const lengthOf = ({ startMs, endMs }) => endMs - startMs;
const isOnAt = atMs => span => span.startMs <= atMs && atMs < span.endMs;
const timeOf = atMs => new Date(atMs).toISOString();

/** The slots that a step laid, from `fromMs` to `toMs`, and the `showings` of its blocks. */
const layingOf = memoize(({ laid, all, plan }) => {
  const slots = laid();
  const span = { fromMs: slots[0].startMs, toMs: slots.at(-1).endMs };
  const blocks = plan.blocks.filter(
    block => block.isOffAir || block.pool.length > 0,
  );
  const showings = showingsOf(blocks, plan.timeZone, span);
  return { ...span, slots, all, plan, showings };
});

const afterEveryLaying = check =>
  atEveryStep(step => step.laid().length > 0 && check(layingOf(step)));

const programmesIn = (showing, slots) =>
  slots.filter(
    slot =>
      slot.entry.blockId === showing.block.id && isOnAt(slot.startMs)(showing),
  );

test('a block starts on time, unless what opened an earlier one is longer than that block', () =>
  afterEveryLaying(({ slots, showings, fromMs, toMs }) => {
    for (const { block, startMs } of showings) {
      if (startMs < fromMs || startMs >= toMs) {
        continue;
      }
      const slot = slots.find(isOnAt(startMs));
      if (slot.itemId && slot.startMs < startMs) {
        const earlier = showings.find(isOnAt(slot.startMs));
        assert.equal(programmesIn(earlier, slots)[0], slot, timeOf(startMs));
        assert.ok(lengthOf(slot) > lengthOf(earlier), timeOf(startMs));
      } else if (block.isOffAir) {
        assert.ok(slot.entry.isOffAir, timeOf(startMs));
      } else {
        assert.equal(slot.entry.blockId, block.id, timeOf(startMs));
      }
    }
  }));

test('a programme starts only in the hours of its own mix', () =>
  afterEveryLaying(({ slots, showings }) => {
    for (const { startMs, entry } of slots.filter(isProgramme)) {
      const { block } = showings.find(isOnAt(startMs)) ?? {};
      const isHandedBack = block?.playsOne && !entry.blockId;
      assert.ok(!block?.isOffAir, timeOf(startMs));
      assert.ok(entry.blockId === block?.id || isHandedBack, timeOf(startMs));
    }
  }));

test('a block that plays one programme never plays a second', () =>
  afterEveryLaying(({ slots, all, showings, fromMs }) => {
    for (const showing of showings.filter(({ block }) => block.playsOne)) {
      const isLaid = programmesIn(showing, slots).length > 0;
      const count = isLaid ? programmesIn(showing, all()).length : 0;
      assert.ok(count <= 1, timeOf(Math.max(fromMs, showing.startMs)));
    }
  }));

test('a block runs over only with its opening item, or to fill more than half an hour', () =>
  afterEveryLaying(({ slots, showings }) => {
    for (const showing of showings) {
      const last = programmesIn(showing, slots).slice(1).at(-1);
      if (last?.endMs > showing.endMs) {
        assert.ok(
          showing.endMs - last.startMs > HALF_HOUR_MS,
          timeOf(last.startMs),
        );
      }
    }
  }));

test('a programme starts on a mark, or else at the start of its block', () =>
  afterEveryLaying(({ slots, showings, plan }) => {
    const isOnTime = ({ startMs }) =>
      markFrom(plan, startMs) === startMs ||
      showings.some(showing => showing.startMs === startMs);
    assert.equal(
      slots.filter(isProgramme).find(slot => !isOnTime(slot)),
      undefined,
    );
  }));

/** The mix that may start a programme at a moment, or null when off the air, and until when. */
function turnAt(atMs, { showings, plan }) {
  const showing = showings.find(isOnAt(atMs));
  if (showing?.block.isOffAir) {
    return { mix: null };
  }
  if (showing && !showing.block.playsOne) {
    return { mix: showing.block, untilMs: showing.endMs };
  }
  return {
    mix: plan.usual && { ...plan.usual, pool: fittingPoolOf(plan) },
    untilMs: showings.find(next => next.startMs > atMs)?.startMs ?? Infinity,
  };
}

test('a channel is off the air only when its owner asked for that', () =>
  afterEveryLaying(laying => {
    for (const slot of laying.slots.filter(({ entry }) => entry.isOffAir)) {
      assert.equal(
        turnAt(slot.startMs, laying).mix,
        null,
        timeOf(slot.startMs),
      );
      assert.equal(
        turnAt(slot.endMs - 1, laying).mix,
        null,
        timeOf(slot.endMs),
      );
    }
  }));

/** Each stretch of bumpers and pauses, but for a lone bumper, which may only part two programmes. */
function breaksIn(slots) {
  const breaks = [];
  for (const { entry, itemId, startMs, endMs } of slots) {
    if (entry.isFiller && breaks.at(-1)?.endMs === startMs) {
      Object.assign(breaks.at(-1), { endMs, isLoneBumper: false });
    } else if (entry.isFiller) {
      breaks.push({ startMs, endMs, isLoneBumper: itemId !== null });
    }
  }
  return breaks.filter(gap => !gap.isLoneBumper);
}

/** What a mix could have played at a moment, given the time. A shuffle may leave half an hour empty. */
function candidatesAt(atMs, { mix, untilMs }, turns) {
  const own = turns.filter(slot => mixIdOf(slot.entry) === mix.id);
  if (mix.order === 'sequential') {
    const next = own.find(slot => slot.startMs > atMs);
    return mix.pool.filter(item => item.id === next?.itemId);
  }
  // It counts each item once, since a stored round does.
  const earlier = own.filter(slot => slot.startMs < atMs).reverse();
  const resting = [...new Set(earlier.map(slot => turnOf(slot.entry)))].slice(
    0,
    Math.ceil(mix.pool.length / 3),
  );
  const isLong = untilMs - atMs > HALF_HOUR_MS;
  return isLong ? mix.pool.filter(item => !resting.includes(item.id)) : [];
}

test('there is a break only until the next mark, or while nothing that may play would fit', () =>
  afterEveryLaying(laying => {
    const { slots, showings, plan, all } = laying;
    const turns = all().filter(slot => turnOf(slot.entry));
    const edgesMs = showings.flatMap(({ startMs, endMs }) => [startMs, endMs]);
    for (const gap of breaksIn(slots)) {
      const chancesMs = [gap.startMs, ...edgesMs.filter(ms => isOnAt(ms)(gap))]
        .map(atMs => markFrom(plan, atMs))
        .filter(atMs => atMs < gap.endMs);
      for (const atMs of chancesMs) {
        const turn = turnAt(atMs, laying);
        const missed = (turn.mix ? candidatesAt(atMs, turn, turns) : []).find(
          item => atMs + item.lengthMs <= turn.untilMs,
        );
        assert.equal(missed, undefined, timeOf(atMs));
      }
    }
  }));
