import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { lockProgress } from '../../src/progress/progress.sql';
import { mediaWith } from '../scanner/support/mediaFolder';
import { addSource, listItems } from '../support/library';
import { scratchFolder } from '../support/scratch';
import { startServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { readFolder, untilSettled } from './support/importing';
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

  // The lock holds the run up at the history.
  await server.db.transaction(async db => {
    await lockProgress(db, owner.profile.id);
    await owner.post(`/imports/${id}/run`, {
      profiles: { [ADA.id]: owner.profile.id },
    });
    await waitFor(async () => {
      const { body } = await owner.get(`/imports/${id}`);
      return body.progress?.step === 'history';
    });
    await server.switchOff('SIGKILL');
  });
  await server.switchOn();

  const { state } = await untilSettled(owner, { id });
  const [film] = await listItems(owner, 'movie');
  assert.deepEqual([state, film.isWatched], ['done', true]);
});
