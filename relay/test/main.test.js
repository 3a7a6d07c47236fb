import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { failedStart } from '../../server/test/support/failedStart';
import {
  RELAY_MAIN,
  startRelayProcess,
  startTestRelay,
} from '../../server/test/support/relay';
import { dependencies } from '../package.json';
import { connectHome } from './standInHome';

test('the relay stops cleanly on SIGTERM with a home connected', async () => {
  const relay = await startRelayProcess();
  await connectHome(relay);
  assert.equal(await relay.switchOff(), 0);
});

test('a port that is taken is named in one line', async t => {
  const { port } = new URL((await startTestRelay(t)).url);
  const { lines } = await failedStart([RELAY_MAIN], { RELAY_PORT: port });
  assert.match(lines.join('\n'), /^Can't listen .* RELAY_PORT\.$/);
});

test('a RELAY_URL that is no address is named in one line', async () => {
  const { lines } = await failedStart([RELAY_MAIN], { RELAY_URL: 'my relay' });
  assert.match(lines.join('\n'), /^RELAY_URL must be .*$/);
});

test('the relay needs only its own folder and the packages that it lists', () => {
  const folder = path.dirname(RELAY_MAIN);
  const source = fs
    .readdirSync(folder)
    .filter(name => name.endsWith('.js'))
    .map(name => fs.readFileSync(path.join(folder, name), 'utf8'))
    .join('\n');
  const required = source.match(
    /(?<=require\(')(?!node:|\.\/)(@[^/]+\/)?[^/']+/g,
  );
  assert.deepEqual(new Set(required), new Set(Object.keys(dependencies)));
});
