import assert from 'node:assert/strict';
import { once } from 'node:events';
import { afterEach, beforeEach, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { StreamSessionsService } from '../../src/streaming/streamSessions.service';
import { Timeline } from '../../src/streaming/timeline';

const VIDEO = { frameRate: 25, startSec: 0 };
const FILE = {
  offsetSec: 0,
  durationSec: 60,
  probe: { startSec: 0, video: VIDEO },
};
const VERSION = { durationSec: 60, files: [FILE] };

let sessions;

beforeEach(() => {
  sessions = new StreamSessionsService(
    { maxEncoders: 4 },
    { now: () => new Date(0) },
    { discardExpired() {} },
  );
});
afterEach(() => sessions.onModuleDestroy());

/** A converted stream whose encoder works until it is stopped, after any `firstSegments`. */
function detailsOf(id, { neighbour, firstSegments = [] } = {}) {
  const stream = {
    version: VERSION,
    plan: { method: 'transcode' },
    timeline: new Timeline(VERSION),
    firstMissing: index => index,
    async *make(_, signal) {
      yield* firstSegments;
      await once(signal, 'abort');
    },
  };
  return { id, deviceId: 'phone', stream, startSec: 0, neighbour };
}

const prepare = (id, neighbour) =>
  sessions.prepare(detailsOf(id, { neighbour }));
const encodingAmong = (...ids) =>
  ids.filter(id => sessions.find(id)?.isEncoding);

/** Has a viewer's encoder take two seconds over each second of video, by when the returned function resolves. */
function watchWithSlowEncoder(t) {
  let nowMs = 0;
  t.mock.method(performance, 'now', () => nowMs);
  function* slowSegments() {
    for (const index of [0, 1, 2, 3]) {
      nowMs += 2000;
      yield index;
    }
  }
  sessions.begin(detailsOf('watched', { firstSegments: slowSegments() }));
  return async () => {
    await nextTurn();
    assert.equal(sessions.find('watched').isKeepingUp, false);
  };
}

test('both neighbours and the next programme are prepared side by side', () => {
  prepare('above', 'up');
  prepare('below', 'down');
  prepare('next');
  assert.equal(encodingAmong('above', 'below', 'next').length, 3);
});

test("a neighbour's newer place replaces its older one alone", () => {
  prepare('above', 'up');
  prepare('below', 'down');
  prepare('later', 'up');
  assert.deepEqual(encodingAmong('above', 'below', 'later'), [
    'below',
    'later',
  ]);
});

test('a flip one way stops the work on the other', () => {
  prepare('above', 'up');
  prepare('below', 'down');
  sessions.resume(detailsOf('below'));
  assert.deepEqual(encodingAmong('above', 'below'), ['below']);
});

test('the phone is told where the prepared segments start', () => {
  const cutsSec = sessions.prepare({ ...detailsOf('above'), startSec: 20.4 });
  assert.deepEqual(cutsSec, [20, 21, 22, 23, 24]);
});

test('preparing stops once it holds up what is being watched', async t => {
  const untilSlow = watchWithSlowEncoder(t);
  prepare('above', 'up');
  await untilSlow();
  sessions.sweep();
  assert.deepEqual(encodingAmong('watched', 'above'), ['watched']);
});

test('a slowness that preparing caused does not count against the viewer', async t => {
  const untilSlow = watchWithSlowEncoder(t);
  prepare('above', 'up');
  await untilSlow();
  sessions.giveWayToViewers();
  assert.equal(sessions.find('watched').isKeepingUp, true);
});

test('a server that is slow by itself prepares nothing, and still says that it is slow', async t => {
  const untilSlow = watchWithSlowEncoder(t);
  await untilSlow();
  assert.equal(prepare('above', 'up'), null);
  await untilSlow();
});
