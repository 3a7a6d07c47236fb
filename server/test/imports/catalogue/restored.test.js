import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { restoreBackup } from '../../../src/backup/restoreBackup';
import { backUp } from '../../backup/support';
import { mediaWith } from '../../scanner/support/mediaFolder';
import { addSource, listItems, rescan } from '../../support/library';
import { createPhone } from '../../support/phone';
import { prepareServer, startTestServer } from '../../support/testServer';
import { runImport } from '../support/importing';
import { addSmallCatalogue, WORK_ID } from '../support/smallCatalogue';

describe('after a restore, which brings back no catalogue,', () => {
  let server, owner, media, films, brought;

  // A pick may change a film's title, so each goes by the one that it had at first.
  const pathOf = title =>
    `/items/${films.find(film => film.title === title).id}`;
  const genresOf = async title => (await owner.get(pathOf(title))).body.genres;
  const pickFor = (title, workId) =>
    owner.put(`${pathOf(title)}/match`, { workId });

  before(async () => {
    server = await startTestServer({ enriches: false });
    owner = server.owner;
    media = await mediaWith('Harbour (2001).mp4', 'Rip.mp4', 'Mistake.mp4');
    await addSource(owner, 'movies', media.root);
    films = await listItems(owner, 'movie');
    brought = await addSmallCatalogue(owner);
    await pickFor('Rip', WORK_ID);
    await pickFor('Mistake', WORK_ID);
    const file = await backUp(server);
    await server.stop();

    server = await prepareServer({ enriches: false });
    await restoreBackup(file, server.settings);
    await server.switchOn();
    await server.db.run(sql`update devices set is_waiting = false`);
    owner = createPhone(server.url, owner);
    await media.addClip('Harbour (2001) - 720p.mp4');
    await rescan(owner);
  });
  after(() => server.stop());

  it('a film keeps its details through a scan that changes it', async () => {
    assert.deepEqual(await genresOf('Harbour'), ['Comedy']);
  });

  it('a pick is refused with the way to load the files again', async () => {
    const { status, body } = await pickFor('Rip', WORK_ID);
    assert.equal(status, 409);
    assert.match(body.message, /Import them in Settings/);
  });

  it('a wrong match can still be removed', async () => {
    await pickFor('Mistake', null);
    assert.deepEqual(await genresOf('Mistake'), []);
  });

  it("a new run keeps the owner's picks", async () => {
    await runImport(owner, brought);
    assert.deepEqual(await genresOf('Rip'), ['Comedy']);
  });
});
