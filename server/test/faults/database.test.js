import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { listItems, untilEnriched } from '../support/library';
import { makeClip } from '../support/media';
import { startServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { startDatabaseLine } from './support/databaseLine';
import { addFilms } from './support/films';
import { ffmpegsOf } from './support/processes';

let line, server, films;

before(async () => {
  line = await startDatabaseLine();
  server = await startServerProcess();
  films = await addFilms(server);
});
afterEach(() => line.mend());
after(() => server.stop());

test('without its database, the server says that this is what is wrong', async () => {
  line.cut();

  const { body } = await server.owner.get('/home').expect(503);

  assert.match(body.message, /can't reach its database/);
});

test('what was saved before the database went is there when it is back', async () => {
  await server.owner.put(`/favorites/${films.long.id}`);
  line.cut();
  await server.owner.get('/favorites').expect(503);

  line.mend();

  const { body } = await server.owner.get('/favorites').expect(200);
  assert.equal(body.items[0].id, films.long.id);
});

test('a download that loses the database while it is prepared gets ready after all', async () => {
  await films.askForLong().expect(200);
  await waitFor(() => ffmpegsOf(server).length > 0);
  line.cut();
  await waitFor(() => ffmpegsOf(server).length === 0);
  await server.owner.get('/home').expect(503);

  line.mend();

  assert.ok((await films.untilLongIsPrepared()).bytesTotal > 0);
});

test('a scan that loses the database lists and enriches its film unasked', async () => {
  await makeClip(path.join(films.folder, 'New.mp4'));
  await server.owner.post('/scan');
  line.cut();
  await server.owner.get('/scan').expect(503);

  line.mend();

  await waitFor(
    async () => (await listItems(server.owner, 'movie')).length > 2,
  );
  assert.ok(await untilEnriched(server.owner));
});

test('the server stops cleanly while its database is away', async () => {
  line.cut();
  await server.owner.get('/home').expect(503);

  assert.equal(await server.switchOff(), 0);
});
