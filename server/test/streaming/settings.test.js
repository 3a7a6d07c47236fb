import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../src/core/config';

const settingsWith = env =>
  readSettings({ DATABASE_URL: 'postgres://localhost/porchlight', ...env });

test('an owner bounds the encoders and the segment cache', () => {
  const { maxEncoders, segmentCacheBytes } = settingsWith({
    PORCHLIGHT_MAX_ENCODERS: '2',
    PORCHLIGHT_SEGMENT_CACHE_MB: '1024',
  });
  assert.deepEqual([maxEncoders, segmentCacheBytes], [2, 1024 ** 3]);
});

test('an owner switches hardware encoding off', () => {
  const settings = settingsWith({ PORCHLIGHT_HARDWARE_ENCODING: 'off' });
  assert.deepEqual(settings.hardwareEncoders, []);
});

test('a server with no encoders is refused, by the name of the setting', () => {
  assert.throws(
    () => settingsWith({ PORCHLIGHT_MAX_ENCODERS: '0' }),
    /PORCHLIGHT_MAX_ENCODERS/,
  );
});
