import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times';
import { guideCellsOf } from '../../../src/channels/schedule/guideCells';
import { slotsOf } from '../../../src/channels/schedule/runs';
import { HOUR_MS, MINUTE_MS } from './support/plans';

test('the guide joins songs into blocks of an hour, and leaves a film alone', () => {
  const lengths = [...times(30, () => 4 * MINUTE_MS), 2 * HOUR_MS];
  const entries = lengths.map((lengthMs, itemId) => ({ itemId, lengthMs }));
  const slots = slotsOf([{ startMs: 0, endMs: 4 * HOUR_MS, entries }]);
  assert.deepEqual(
    guideCellsOf(slots, 0).map(slot => [slot.endMs / HOUR_MS, slot.count]),
    [
      [1, 15],
      [2, 15],
      [4, undefined],
    ],
  );
});
