import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { seededServer } from '../support/seededServer';
import { titlesOf } from '../support/seedItems';

describe('a ten-year-old who may see what is unrated', () => {
  const home = seededServer();
  const alike = {
    year: 1960,
    genres: ['Mystery'],
    people: [{ name: 'Ada Reed', role: 'actor' }],
  };
  let child;
  let acorn;

  beforeEach(async () => {
    const [rated, ticked] = await home.seed(
      { ...alike, title: 'Acorn', minAge: 0 },
      { ...alike, title: 'Ticked' },
      { ...alike, title: 'Badger', minAge: 8 },
      { ...alike, title: 'The Motel' },
      { title: 'Lullabies', kind: 'album', year: 1960 },
    );
    acorn = rated;
    child = await home.server.addViewer({
      ageLimit: 10,
      allowUnrated: true,
      newPicks: [{ itemId: ticked.id, isAllowed: true }],
    });
  });

  for (const rowId of ['recommended', 'rediscover']) {
    it(`finds only rated titles and music in the row "${rowId}"`, async () => {
      assert.deepEqual(titlesOf(await home.homeRow(rowId, {}, child)).sort(), [
        'Acorn',
        'Badger',
        'Lullabies',
      ]);
    });
  }

  it('finds only rated titles under "More like this"', async () => {
    const { items } = await home.read(`/items/${acorn.id}/similar`, {}, child);
    assert.deepEqual(titlesOf(items), ['Badger']);
  });

  it('still finds the unrated ones in the Library', async () => {
    const { total } = await home.read('/library', { kind: 'movie' }, child);
    assert.equal(total, 4);
  });
});
