import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { mediaWith } from '../scanner/support/mediaFolder';
import { addSource, listItems } from '../support/library';
import { scratchFolder } from '../support/scratch';
import { startServerProcess } from '../support/serverProcess';
import {
  readFolder,
  untilSettled,
  whileHeldAtHistory,
} from './support/importing';
import { ADA, HARBOUR, HARBOUR_FILE } from './support/movingHousehold';
import { writePlex } from './support/writePlex';

let server;

before(async () => {
  server = await startServerProcess();
});
after(() => server.stop());

test('killed between the details and the history, it brings the rest by itself', async () => {
  const { owner } = server;
  await addSource(owner, 'movies', (await mediaWith(HARBOUR_FILE)).root);
  const folder = writePlex(scratchFolder(), {
    accounts: [ADA],
    items: [HARBOUR],
    viewings: [{ accountId: ADA.id, itemKey: HARBOUR.key, isWatched: true }],
  });
  const { id } = await readFolder(owner, folder);

  await whileHeldAtHistory(server, { id }, { [ADA.id]: owner.profile.id }, () =>
    server.switchOff('SIGKILL'),
  );
  await server.switchOn();

  const { state } = await untilSettled(owner, { id });
  const [film] = await listItems(owner, 'movie');
  assert.deepEqual([state, film.isWatched], ['done', true]);
});
