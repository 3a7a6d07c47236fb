import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDevSettings } from '../../dev/devSettings';
import { startSite } from '../../server/test/support/site';

const ANY_FREE_PORTS = {
  PORCHLIGHT_PORT: '0',
  PORCHLIGHT_CONSOLE_PORT: '0',
  PORCHLIGHT_PREVIEW_PORT: '0',
  PORCHLIGHT_FEEDS_PORT: '0',
  RELAY_PORT: '0',
  RCT_METRO_PORT: '0',
};

test('the test logins stay on loopback unless a host is set', async () => {
  const { host } = await readDevSettings(ANY_FREE_PORTS);
  assert.equal(host, '127.0.0.1');
});

test('a port that is taken is named, with the variable that moves it', async context => {
  const site = await startSite();
  context.after(site.stop);
  const { port } = new URL(site.url);

  await assert.rejects(
    readDevSettings({ ...ANY_FREE_PORTS, RCT_METRO_PORT: port }),
    { message: new RegExp(`^Port ${port} is in use.*RCT_METRO_PORT`) },
  );
});
