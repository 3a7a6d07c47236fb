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
import { waitFor } from '../../server/test/support/waitFor';
import { dependencies } from '../package.json';
import { remoteIdOf } from '../protocol';
import { connectHome, newKeys } from './standInHome';

const keys = newKeys();
const remoteId = remoteIdOf(keys.publicKey);

async function startWith(t, settings) {
  const relay = await startRelayProcess(settings);
  t.after(() => relay.switchOff());
  return relay;
}

const untilSaid = (relay, pattern) =>
  waitFor(() => relay.said.some(line => pattern.test(line)), {
    timeoutMs: 5000,
  });

for (const RELAY_HOMES of [undefined, '', ' , ']) {
  test(`with RELAY_HOMES ${JSON.stringify(
    RELAY_HOMES,
  )}, the relay takes no home`, async t => {
    const { problem } = await connectHome(await startWith(t, { RELAY_HOMES }));
    assert.match(String(problem), /takes only the homes that it lists/);
  });
}

test('a relay that lists no home says so when it starts', async t => {
  await untilSaid(await startWith(t), /RELAY_HOMES lists no home/);
});

test('a listed home is taken, however its id is spaced or capitalised', async t => {
  const RELAY_HOMES = `${'0'.repeat(32)}, ${remoteId.toUpperCase()} `;
  const home = await connectHome(await startWith(t, { RELAY_HOMES }), { keys });
  assert.equal(home.problem, undefined);
});

test('an id that was cut short in pasting is named at the start', async t => {
  const relay = await startWith(t, { RELAY_HOMES: `${remoteId},3f9a` });
  await untilSaid(relay, /"3f9a" in RELAY_HOMES is not a remote ID/);
});

test('the relay stops cleanly on SIGTERM with a home connected', async () => {
  const relay = await startRelayProcess({ RELAY_HOMES: remoteId });
  await connectHome(relay, { keys });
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
