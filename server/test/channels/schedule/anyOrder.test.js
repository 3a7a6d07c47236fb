import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import {
  countTooLong,
  fittingPoolOf,
} from '../../../src/channels/schedule/fitting';
import { mixIdOf, turnOf, USUAL } from '../../../src/channels/schedule/rounds';
import { anyClock, anyItems, anyMix } from './support/anyChannel';
import { DAY_MS, HOUR_MS } from './support/plans';
import { atEveryStep, CHANGES, inAnyStory, stepsOf } from './support/stories';

// These hold for any channel, through downtime, clock changes and the changes that each names.

const turnsOf = (mix, slots) =>
  slots.filter(({ entry }) => turnOf(entry) && mixIdOf(entry) === mix.id);

const mixesOnAir = plan => [
  ...(plan.usual ? [{ ...plan.usual, pool: fittingPoolOf(plan) }] : []),
  ...plan.blocks.filter(block => !block.isOffAir),
];

/** A block that is deleted forgets its place, so this is when the present one was made. */
function madeAtMs(mix, steps) {
  const lacksIt = step => !step.plan.mixes.some(({ id }) => id === mix.id);
  return steps[steps.findLastIndex(lacksIt) + 1].fromMs;
}

/** Calls `check(mix, turns, step)` at each step for each mix in that order, with all the turns that it has had. */
const inAnyMix = (order, check, options) =>
  inAnyStory(story => {
    stepsOf(story).forEach((step, at, steps) => {
      const soFar = steps.slice(0, at + 1);
      for (const mix of mixesOnAir(step.plan).filter(
        one => one.order === order,
      )) {
        const sinceMs = madeAtMs(mix, soFar);
        const turns = turnsOf(mix, step.all()).filter(
          slot => slot.startMs >= sinceMs,
        );
        check(mix, turns, step, soFar);
      }
    });
  }, options);

test('a shuffle keeps a third of its pool between two plays of an item, whatever changes', () =>
  inAnyMix('shuffle', ({ pool }, turns, { fromMs }) => {
    const third = Math.min(pool.length / 3, pool.length - 1);
    const lastPlaces = new Map();
    turns.forEach(({ entry, startMs }, at) => {
      const between = at - 1 - (lastPlaces.get(turnOf(entry)) ?? -Infinity);
      assert.ok(startMs < fromMs || between >= third, turnOf(entry));
      lastPlaces.set(turnOf(entry), at);
    });
  }));

for (const order of ['shuffle', 'sequential']) {
  test(`reruns aside, everything plays once before anything plays again (${order})`, () =>
    inAnyMix(
      order,
      ({ pool, series }, turns) => {
        const ids = turns
          .filter(slot => !slot.entry.isRerun)
          .map(slot => slot.itemId);
        const hasLateStart = order === 'sequential' && series[0].startWithId;
        const rounds = hasLateStart ? [] : chunk(ids, pool.length);
        assert.ok(rounds.every(round => new Set(round).size === round.length));
      },
      { changes: [CHANGES.nothing] },
    ));
}

test('in order, each episode follows the last, from week to week and through new times', () =>
  inAnyMix(
    'sequential',
    (mix, turns, _, steps) => {
      if (mix.id === USUAL && steps.some(step => countTooLong(step.plan) > 0)) {
        return;
      }
      for (const seriesId of ['a', 'b', 'c']) {
        const ids = mix.pool
          .filter(item => item.parentId === seriesId)
          .map(item => item.id);
        const places = turns
          .map(slot => ids.indexOf(slot.itemId))
          .filter(place => place !== -1);
        const isNext = (place, at) => place === (places[at] + 1) % ids.length;
        assert.ok(places.slice(1).every(isNext), `${mix.id} ${places}`);
      }
    },
    { changes: [CHANGES.nothing, CHANGES.newTimes] },
  ));

test('a series goes on from the episode that an edit chose', () =>
  inAnyMix(
    'sequential',
    ({ pool, startWithIds: [startId] }, turns, { fromMs }) => {
      const ids = pool
        .filter(item => item.parentId === 'a')
        .map(item => item.id);
      const first = turns.find(
        slot => slot.startMs >= fromMs && ids.includes(slot.itemId),
      );
      if (first && ids.includes(startId)) {
        assert.equal(first.itemId, startId);
      }
    },
  ));

test('a new file is marked New the first time that it plays, and nothing else ever is', () =>
  atEveryStep(
    ({ all }) => {
      const ofArrivals = all().filter(slot => slot.itemId?.startsWith('new'));
      assert.deepEqual(
        all().filter(slot => slot.entry.isNew),
        uniqBy(ofArrivals, 'itemId'),
      );
    },
    { changes: [CHANGES.nothing, CHANGES.newFiles] },
  ));

const upToTwoHours = fc.integer({ min: 30_000, max: 2 * HOUR_MS });
const allDayShuffle = {
  clock: anyClock.map(clock => ({
    ...clock,
    blocks: [],
    playsOnlyBlocks: false,
    isParked: false,
  })),
  mixes: fc
    .tuple(anyMix, anyItems(upToTwoHours, 200))
    .map(([mix, items]) => [{ ...mix, items, order: 'shuffle', inARow: 1 }]),
  changes: [fc.record({ arrivals: anyItems(upToTwoHours, 3) })],
};

test('in a shuffle, a few new files air within two days', () =>
  atEveryStep(({ gained = [], all, nowMs }) => {
    for (const { id } of gained) {
      assert.ok(
        all().find(slot => slot.itemId === id).startMs < nowMs + 2 * DAY_MS,
      );
    }
  }, allDayShuffle));
