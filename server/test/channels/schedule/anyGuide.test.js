import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mixIdOf } from '../../../src/channels/schedule/rounds';
import { slotAt, slotsOf } from '../../../src/channels/schedule/runs';
import { comingItemIds, spanOf } from '../../../src/channels/schedule/schedule';
import { DAY_MS } from './support/plans';
import {
  atEveryStep,
  inAnyStory,
  liveThrough,
  stepsOf,
} from './support/stories';

// These hold for any channel, through edits, new and lost files, downtime and clock changes.

const shown = ({ runs }, window) =>
  slotsOf(runs, window)
    .map(({ itemId, startMs, entry }) => `${startMs} ${itemId} ${entry.isNew}`)
    .join('\n');

function poolOf(entry, plan) {
  const mix = [plan.usual, ...plan.blocks].find(
    one => one?.id === mixIdOf(entry),
  );
  return entry.isFiller ? plan.filler : mix?.pool ?? [];
}

test('slots lie back to back, from now until a week ahead', () =>
  atEveryStep(({ after, nowMs }) => {
    const slots = slotsOf(after.runs);
    assert.ok(slots[0].startMs <= nowMs);
    assert.ok(slots.at(-1).endMs >= nowMs + 7 * DAY_MS);
    assert.ok(
      slots.slice(1).every((slot, at) => slot.startMs === slots[at].endMs),
    );
  }));

test('every programme and bumper plays whole, unless it is a stand-in', () =>
  atEveryStep(({ after, world }) => {
    const hasStandIns = ({ isFiller, inPlaceOf }) =>
      inPlaceOf || (isFiller && world.lostIds.length > 0);
    const wanted = entry => entry.itemId && !hasStandIns(entry);
    const cut = slotsOf(after.runs, { wanted }).find(
      slot => !slot.itemId.endsWith(`:${slot.endMs - slot.startMs}`),
    );
    assert.equal(cut, undefined);
  }));

test('nothing airs in a mix but what is in its pool', () =>
  atEveryStep(({ after, plan, nowMs }) => {
    const fromMs = slotAt(after.runs, nowMs).endMs;
    const stranger = slotsOf(after.runs, { fromMs }).find(
      ({ itemId, entry }) =>
        itemId && !poolOf(entry, plan).some(item => item.id === itemId),
    );
    assert.equal(stranger, undefined);
  }));

test('the past stays as it was, and so does what is on now unless its file is lost', () =>
  atEveryStep(({ before, after, nowMs, lostId }) => {
    const onNow = slotAt(before.runs, nowMs);
    const isKept = onNow?.itemId && onNow.itemId !== lostId;
    const untilMs = isKept ? onNow.endMs : onNow?.startMs;
    const past = {
      fromMs: nowMs - 7 * DAY_MS,
      toMs: untilMs ?? spanOf(before).endMs ?? 0,
    };
    const hasPast = past.toMs > past.fromMs;
    assert.ok(!hasPast || shown(after, past) === shown(before, past));
  }));

test('the daily refresh only adds to the end', () =>
  atEveryStep(({ what, before, after, nowMs }) => {
    const coming = { fromMs: nowMs };
    assert.ok(
      what !== 'waited' ||
        shown(after, coming).startsWith(shown(before, coming)),
    );
  }));

test('a lost file is never on again', () =>
  atEveryStep(({ after, nowMs, lostId }) =>
    assert.ok(!comingItemIds(after, nowMs).includes(lostId)),
  ));

test('new files leave the next 24 hours as they were shown', () =>
  atEveryStep(({ what, before, after, nowMs }) => {
    const day = { fromMs: nowMs, toMs: nowMs + DAY_MS };
    assert.ok(what !== 'gained' || shown(after, day) === shown(before, day));
  }));

test('the same seed gives the same schedule', () =>
  inAnyStory(story => {
    const [first, again] = [stepsOf(story), liveThrough(story)].map(steps =>
      JSON.stringify(steps.at(-1).after),
    );
    assert.ok(first === again);
  }));
