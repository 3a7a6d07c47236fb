import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import times from 'lodash/times';
import { SearchIndexerService } from '../../src/search/searchIndexer.service';
import { seededServer } from '../support/seededServer';

describe('recommendations with no NFO files', () => {
  const home = seededServer();
  const film = (title, year, media = 'Movies') => ({
    title,
    year,
    folder: `${media}/${title} (${year})`,
  });
  const album = (title, artist) => ({
    kind: 'album',
    title,
    artists: [artist],
  });
  const crowd = year => times(200, no => film(`Filler${no}`, year));

  async function recommended() {
    await home.server.app.get(SearchIndexerService).catchUp();
    const items = await home.homeRow('recommended');
    return items.map(({ title, reason }) => `${title}: ${reason}`);
  }

  async function firstAfterLiking(...items) {
    const [liked] = await home.seed(...items);
    await home.owner.put(`/favorites/${liked.id}`).expect(204);
    return (await recommended())[0];
  }

  for (const [liked, sequel] of [
    ['Tide', 'Tide II: Ebb'],
    ['Tide 2', 'Tide 3'],
    ['The Tide Returns', 'The Tide'],
    ['Ada Vale and the Gull', 'Ada Vale and the Mill'],
  ]) {
    it(`lead from ${liked} to ${sequel}`, async () => {
      assert.equal(
        await firstAfterLiking(
          film(liked, 1980),
          film(sequel, 2001),
          ...crowd(1980),
        ),
        `${sequel}: Because you like ${liked}`,
      );
    });
  }

  it('take a shared first word for chance', async () => {
    assert.equal(
      await firstAfterLiking(
        film('Little Oars', 1980),
        film('Little Wolves', 2001),
      ),
      "Little Wolves: A 2000s movie you haven't watched yet",
    );
  });

  it('lead to what the household keeps in the same folder', async () => {
    assert.equal(
      await firstAfterLiking(
        film('Dust', 1960, 'Westerns'),
        film('Spurs', 1992, 'Westerns'),
        ...crowd(1960),
      ),
      'Spurs: More from your Westerns folder',
    );
  });

  it('say so where only the decade is shared', async () => {
    assert.equal(
      await firstAfterLiking(
        film('Tide', 1980),
        film('Oars', 1987),
        film('Rockets', 2020),
      ),
      'Oars: From the 1980s, like Tide',
    );
  });

  it("lead to an artist's other album", async () => {
    assert.equal(
      await firstAfterLiking(
        album('Soon', 'Ada'),
        album('Late', 'Ada'),
        album('Solo', 'Bo'),
      ),
      'Late: More by Ada',
    );
  });

  it('take Various Artists for nobody', async () => {
    assert.equal(
      await firstAfterLiking(
        album('Hits', 'Various Artists'),
        album('Carols', 'Various Artists'),
      ),
      "Carols: Something you haven't played yet",
    );
  });

  it('give a new profile a spread of decades', async () => {
    await home.seed(...crowd(2015).slice(0, 25), film('Tide', 1980));
    assert.ok(
      (await recommended())
        .slice(0, 2)
        .includes("Tide: A 1980s movie you haven't watched yet"),
    );
  });
});
