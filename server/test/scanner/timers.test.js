import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Config } from '../../src/core/config';
import { ScanTimers } from '../../src/scanner/scanTimers';

const MINUTE_MS = 60_000;
const MONTH_MS = 30 * 24 * 60 * MINUTE_MS;
const TICK_MS = 5000;
const CENTS_A_LISTING = 0.0005;

/** Lets time pass, and counts the scans. `outcomeOf(n)` says how each one ends. */
function countScans(t, forMs, outcomeOf, { isTroubled } = {}) {
  let nowMs = 0;
  let count = 0;
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(performance, 'now', () => nowMs);
  function request() {
    const { isOnline = true, isHosted = true, ...counts } = outcomeOf(count++);
    const progress = {
      filesToRead: 0,
      filesArriving: 0,
      filesToRetry: 0,
      billedRequests: 0,
      ...counts,
    };
    timers.noteScan({ progress, isOnline, isHosted, tookMs: 50 });
    if (isTroubled) {
      timers.noteTrouble();
    }
  }
  const timers = new ScanTimers({ request }, new Config({}));
  request();
  for (nowMs = TICK_MS; nowMs < forMs; nowMs += TICK_MS) {
    t.mock.timers.tick(TICK_MS);
  }
  return count;
}

const centsAMonth = (t, outcome, options) =>
  Math.round(
    countScans(t, MONTH_MS, () => outcome, options) *
      outcome.billedRequests *
      CENTS_A_LISTING,
  );

for (const billedRequests of [2, 4, 101, 251]) {
  test(`scans of ${billedRequests} requests each cost 4 cents a month`, t => {
    assert.equal(centsAMonth(t, { billedRequests }), 4);
  });
}

test('a bucket that refuses every request costs 1 cent a month', t => {
  assert.equal(centsAMonth(t, { isOnline: false, billedRequests: 1 }), 1);
});

test('a long listing that always breaks off costs 4 cents a month', t => {
  assert.equal(centsAMonth(t, { isOnline: false, billedRequests: 90 }), 4);
});

test('a file that fails after every scan at most doubles the cost', t => {
  assert.ok(centsAMonth(t, { billedRequests: 4 }, { isTroubled: true }) <= 9);
});

test('a bucket of unreadable files is scanned once a day', t => {
  const outcome = { billedRequests: 11, filesToRetry: 10_000 };
  assert.equal(
    countScans(t, MONTH_MS, () => outcome),
    30,
  );
});

test('a refused login is tried 6 times in its first half hour', t => {
  assert.equal(
    countScans(t, 30 * MINUTE_MS, () => ({ isOnline: false })),
    6,
  );
});

test('a host that has come back is tried soon after its next failure', t => {
  // At 0, 0.5, 1.5 and 3.5 minutes, when it answers, and then at 8.5 and 9.
  assert.equal(
    countScans(t, 9.5 * MINUTE_MS, n => ({ isOnline: n === 3 })),
    6,
  );
});

test('a drive that is away is looked for every 30 seconds', t => {
  const outcome = { isOnline: false, isHosted: false };
  assert.equal(
    countScans(t, 30 * MINUTE_MS, () => outcome),
    60,
  );
});
