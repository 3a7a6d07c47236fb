import assert from 'node:assert/strict';
import { afterEach, before, test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  let path;
  before(async () => {
    path = `/items/${(await home.addFiles()).film.id}`;
  });

  const inFull = () => home.owner.ask(`GET ${path}`);
  const edits = () => home.owner.ask(`GET ${path}/edits`);
  const undo = () => home.owner.ask(`DELETE ${path}/edits`);
  afterEach(undo);

  test('a correction changes only its own fields', async () => {
    await home.owner.ask(`PATCH ${path}`, { title: 'Egret' });
    const { title, year } = await inFull();
    assert.deepEqual([title, year], ['Egret', 2019]);
  });

  test('the corrected fields are listed', async () => {
    await home.owner.ask(`PATCH ${path}`, { year: 1994 });
    assert.deepEqual((await edits()).editedFields, ['year']);
  });

  test('undoing two corrections brings back what was scanned', async () => {
    await home.owner.ask(`PATCH ${path}`, { title: 'Egret' });
    await home.owner.ask(`PATCH ${path}`, { title: 'Crane' });
    await undo();
    assert.equal((await inFull()).title, 'Heron');
  });

  test('an empty title is refused', async () => {
    const { status, body } = await home.owner.send(`PATCH ${path}`, {
      title: ' ',
    });
    assert.deepEqual([status, body.message], [400, 'Enter a title.']);
  });

  test("a folder's correction reaches its films", async () => {
    const [{ sourceId, folder }] = (await edits()).folders;
    await home.owner.ask(`PUT /sources/${sourceId}/edits`, {
      folder,
      moods: ['Calm'],
    });
    assert.deepEqual((await inFull()).moods, ['Calm']);
  });

  test("a change to a folder's corrections keeps those left out, and drops those that are null", async () => {
    const [{ sourceId, folder }] = (await edits()).folders;
    const line = `PATCH /sources/${sourceId}/edits`;
    await home.owner.ask(line, { folder, ageRating: 'R', moods: ['Calm'] });
    await home.owner.ask(line, { folder, genres: ['Drama'], moods: null });
    assert.deepEqual((await edits()).folders[0].edits, {
      ageRating: 'R',
      genres: ['Drama'],
    });
  });

  test('a chosen frame becomes the artwork', async () => {
    const { artworkUrl } = await inFull();
    const [{ atSec }] = await home.owner.ask(`GET ${path}/frames`);
    await home.owner.ask(`PUT ${path}/artwork/primary`, { frameAtSec: atSec });
    assert.notEqual((await inFull()).artworkUrl, artworkUrl);
  });
});
