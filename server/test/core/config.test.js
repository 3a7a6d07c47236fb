import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Config, readSettings } from '../../src/core/config';

test('a setting that is not declared is refused by its name', () => {
  assert.throws(() => new Config({ maxEncoder: 2 }), /maxEncoder\b/);
});

test('a setting that is left out has its default', () => {
  assert.equal(new Config({ rescanMinutes: undefined }).rescanMinutes, 5);
});

test('an empty variable counts as left out', () => {
  const env = { DATABASE_URL: 'postgres://localhost/x', PORCHLIGHT_HOST: '' };
  assert.equal(readSettings(env).host, '0.0.0.0');
});
