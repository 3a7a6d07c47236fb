import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import omit from 'lodash/omit';
import sql from 'sql-template-tag';
import { lockAllDetails, reviseItems } from '../../src/details/details.sql';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';

const FILM = 'Harbour (2001).mp4';
const IMPORTED = { title: 'Imported', year: 1999 };

describe('an origin that is stored for an item', () => {
  const home = shareHousehold();

  const changeOrigins = ({ id }, change) =>
    home.server.db.transaction(async db => {
      await lockAllDetails(db);
      await reviseItems(db, sql`id = ${id}`, item => ({
        origins: change(item.origins),
      }));
    });
  const store = (item, added) =>
    changeOrigins(item, origins => ({ ...origins, ...added }));

  async function importedFilm() {
    const media = await mediaWith(FILM);
    await media.write(
      'Harbour (2001).nfo',
      '<movie><title>Port</title></movie>',
    );
    await home.add('movies', media);
    const film = await home.find('movie', 'Port');
    await store(film, { import: IMPORTED });
    return { media, film };
  }

  async function titleAndYearOf(item) {
    const { title, year } = await home.open(item);
    return [title, year];
  }

  it("takes its place between the file's name and the NFO file", async () => {
    const { film } = await importedFilm();
    assert.deepEqual(await titleAndYearOf(film), ['Port', 1999]);
  });

  it('outlasts a new reading of the file', async () => {
    const { media, film } = await importedFilm();
    await media.remove('Harbour (2001).nfo');
    await home.rescan();
    assert.deepEqual(await titleAndYearOf(film), ['Imported', 1999]);
  });

  it('can be taken back with no scan', async () => {
    const { film } = await importedFilm();
    await changeOrigins(film, origins => omit(origins, 'import'));
    assert.deepEqual(await titleAndYearOf(film), ['Port', 2001]);
  });

  it("reaches a series' episodes", async () => {
    await home.add('tv', await mediaWith('Quay/S01E01.mp4'));
    const series = await home.find('series', 'Quay');
    await store(series, { catalogue: { genres: ['Comedy'] } });
    assert.deepEqual((await home.open(series.children[0])).moods, ['Funny']);
  });

  it('titles an episode whose name has only its number', async () => {
    await home.add('tv', await mediaWith('Quay/S01E01.mp4'));
    const episode = await home.find('episode', 'Episode 1');
    await store(episode, { catalogue: { title: 'Silt' } });
    assert.equal((await home.open(episode)).title, 'Silt');
  });
});
