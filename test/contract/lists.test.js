import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  async function addFilm(fields) {
    const [film] = await home.server.addItems([{ title: 'Heron', ...fields }]);
    return film;
  }

  const create = itemIds =>
    home.owner.ask('POST /playlists', { name: 'Evening', itemIds });

  test('a playlist keeps repeats and names what is missing', async () => {
    const { id } = await addFilm({ missing: true });
    const { itemIds, unavailable } = await create([id, id]);
    assert.deepEqual(itemIds, [id, id]);
    assert.deepEqual(unavailable[0], { id, title: 'Heron' });
  });

  test('a playlist names its live entries, also those past its first items', async () => {
    const film = await addFilm();
    const station = await addFilm({ kind: 'radio', isLive: true });
    const { liveIds } = await create([...Array(100).fill(film.id), station.id]);
    assert.deepEqual(liveIds, [station.id]);
  });

  test('a second change to one version of a playlist gets 409', async () => {
    const playlist = await create([]);
    const line = `PUT /playlists/${playlist.id}`;
    await home.owner.ask(line, playlist);
    assert.equal(await home.owner.statusOf(line, playlist), 409);
  });

  test('a history entry has its time and its item', async () => {
    const playedAt = '2020-05-01T20:00:00.000Z';
    await home.owner.ask('POST /history', {
      itemId: (await addFilm()).id,
      playedAt,
    });
    const [entry] = (await home.owner.ask('GET /history')).items;
    assert.deepEqual([entry.playedAt, entry.item.title], [playedAt, 'Heron']);
  });

  test('favorites come in a group for each kind', async () => {
    const { id } = await addFilm();
    await home.owner.ask(`PUT /favorites/${id}`);
    const [{ kind, total, items }] = (
      await home.owner.ask('GET /favorites/groups')
    ).groups;
    assert.deepEqual([kind, total, items[0].id], ['movie', 1, id]);
  });
});
