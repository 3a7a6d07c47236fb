import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Registry } from '../../src/core/registry';

test("a second feature cannot take the first one's name", () => {
  const registry = new Registry().set('rawClip', 'first');
  assert.throws(() => registry.set('rawClip', 'second'), /rawClip/);
});
