import assert from 'node:assert/strict';
import os from 'node:os';
import { test } from 'node:test';
import { FfmpegService } from '../../src/ffmpeg/ffmpeg.service';

// No other test would notice a wrong priority, because of test/evenPriorities.js.
async function prioritiesSetFor(t, options) {
  const { mock } = t.mock.method(os, 'setPriority');
  await new FfmpegService().run(['-version'], options);
  return mock.calls.map(call => call.arguments[1]);
}

test('ffmpeg runs at the lowest priority in the background', async t => {
  assert.deepEqual(await prioritiesSetFor(t, { isBackground: true }), [
    os.constants.priority.PRIORITY_LOW,
  ]);
});

test('ffmpeg keeps its priority when somebody waits for it', async t => {
  assert.deepEqual(await prioritiesSetFor(t, {}), []);
});
