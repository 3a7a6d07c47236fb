import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NO_OPTIONS } from '../../../../contract/channels';
import { guideCellsOf } from '../../../src/channels/schedule/guideCells';
import { runsOnAirOf, slotsOnAir } from '../../../src/channels/schedule/onAir';
import { lengthMsOf, slotsOf } from '../../../src/channels/schedule/runs';
import { MINUTE_MS } from '../../../src/channels/schedule/time';

const programme = (itemId, minutes, flags) => ({
  itemId,
  lengthMs: minutes * MINUTE_MS,
  ...flags,
});
const bumper = minutes => programme('bumper', minutes, { isFiller: true });
const pause = minutes => programme(null, minutes, { isFiller: true });
const offAir = minutes => ({ ...pause(minutes), isOffAir: true });
const songs = (...itemIds) => itemIds.map(itemId => programme(itemId, 4));

const runsOf = entries => [{ startMs: 0, endMs: lengthMsOf(entries), entries }];

/** Each slot as its item and the minutes that it starts and ends at. */
const inBrief = slots =>
  slots.map(slot => [
    slot.itemId,
    slot.startMs / MINUTE_MS,
    slot.endMs / MINUTE_MS,
  ]);

describe("a guide's cells", () => {
  const cellsOf = (entries, nowMinute = 0) =>
    guideCellsOf(slotsOf(runsOf(entries)), nowMinute * MINUTE_MS);

  test('a short break counts with the programme before it', () => {
    const cells = cellsOf([
      programme('a', 22),
      bumper(3),
      pause(5),
      programme('b', 30),
    ]);
    assert.deepEqual(inBrief(cells), [
      ['a', 0, 30],
      ['b', 30, 60],
    ]);
  });

  test('a programme says when its short break begins', () => {
    const [cell] = cellsOf([programme('a', 22), bumper(8)]);
    assert.equal(cell.namedUntilMs, 22 * MINUTE_MS);
  });

  test('a break of a few seconds goes unmentioned', () => {
    const [cell] = cellsOf([programme('a', 22), bumper(0.25)]);
    assert.equal(cell.namedUntilMs, undefined);
  });

  test('a long break is one cell that names no bumper', () => {
    const cells = cellsOf([
      programme('a', 30),
      bumper(10),
      bumper(10),
      pause(10),
    ]);
    assert.deepEqual(inBrief(cells), [
      ['a', 0, 30],
      [null, 30, 60],
    ]);
  });

  test('a bumper that opens the guide is not named', () => {
    const cells = cellsOf([bumper(2), programme('a', 30)]);
    assert.deepEqual(inBrief(cells), [
      [null, 0, 2],
      ['a', 2, 32],
    ]);
  });

  test('time off the air stays apart from the break before it', () => {
    const cells = cellsOf([pause(20), offAir(60)]);
    assert.deepEqual(
      cells.map(cell => cell.entry.isOffAir),
      [undefined, true],
    );
  });

  test('two stretches off the air are one cell', () => {
    assert.deepEqual(inBrief(cellsOf([offAir(60), offAir(90)])), [
      [null, 0, 150],
    ]);
  });

  test('songs form a group, whose count leaves out the bumpers', () => {
    const cells = cellsOf([...songs('a'), bumper(1), ...songs('b', 'c')]);
    assert.deepEqual(
      cells.map(cell => cell.count),
      [3],
    );
  });

  test('a group ends with the last song that starts in its hour', () => {
    const cells = cellsOf([
      programme('film', 54),
      ...songs('a', 'b', 'c', 'd'),
    ]);
    assert.deepEqual(inBrief(cells), [
      ['film', 0, 54],
      ['a', 54, 62],
      ['c', 62, 70],
    ]);
  });

  test('a group names the song that is on, and says when that ends', () => {
    const [group] = cellsOf(songs('a', 'b', 'c', 'd'), 5);
    assert.deepEqual([group.itemId, group.namedUntilMs], ['b', 8 * MINUTE_MS]);
  });

  test('a group is new only if the song that it names is', () => {
    const [group] = cellsOf(
      [programme('a', 4, { isNew: true }), ...songs('b')],
      5,
    );
    assert.equal(group.entry.isNew, undefined);
  });
});

describe('what is on the air', () => {
  const idsAt = (entries, minute) =>
    slotsOnAir(runsOf(entries), minute * MINUTE_MS).map(slot => slot.itemId);

  test('a plain channel gives what is on and the two after it', () => {
    assert.deepEqual(idsAt(songs('a', 'b', 'c', 'd', 'e'), 5), ['b', 'c', 'd']);
  });

  test('a pause that is on comes first, before three items', () => {
    const entries = [offAir(60), ...songs('a', 'b', 'c', 'd')];
    assert.deepEqual(idsAt(entries, 5), [null, 'a', 'b', 'c']);
  });

  test('a later pause is left out', () => {
    const entries = [...songs('a'), pause(20), ...songs('b', 'c')];
    assert.deepEqual(idsAt(entries, 1), ['a', 'b', 'c']);
  });

  test('the next programme is found behind any number of bumpers', () => {
    const entries = [...songs('a'), ...Array(9).fill(bumper(1)), ...songs('b')];
    assert.deepEqual(idsAt(entries, 1), ['a', 'bumper', 'bumper', 'b']);
  });

  test('past the end of a schedule nothing is on', () => {
    assert.deepEqual(idsAt(songs('a'), 4), []);
  });

  test('more runs are read for a channel with a clock', () => {
    const withMarks = { ...NO_OPTIONS, startEveryMinutes: 30 };
    assert.ok(runsOnAirOf(withMarks) > runsOnAirOf(NO_OPTIONS));
  });
});
