import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  ADA,
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from './support/movingHousehold';

const RIP_FILE = 'rip01.mp4';
const RIP = { key: 'rip', kind: 'movie', paths: [`/data/films/${RIP_FILE}`] };

const home = movingHousehold();

const lovedIn = (year, { key }) => ({
  accountId: ADA.id,
  itemKey: key,
  isWatched: true,
  isFavorite: true,
  playedAt: Date.UTC(year, 0),
});

describe('taking an import back, after a film and its copy have become one', () => {
  let media;
  let rip;

  beforeEach(async () => {
    media = await home.addVideos('movies', RIP_FILE);
    [rip] = await home.list('movie');
    await media.copy(RIP_FILE, HARBOUR_FILE);
    await home.rescan();
  });

  async function bringMergeAndTakeBack(library) {
    const done = await home.bring({ items: [RIP, HARBOUR], ...library });
    await media.remove(HARBOUR_FILE);
    await home.rescan();
    await home.takeBack(done);
    return home.only('movie');
  }

  it('removes what it brought for either', async () => {
    const { isWatched, isFavorite } = await bringMergeAndTakeBack({
      viewings: [lovedIn(2020, RIP), lovedIn(2019, HARBOUR)],
    });

    const { items } = await home.ask('/history');
    assert.deepEqual([isWatched, isFavorite, items], [false, false, []]);
  });

  it('gives back the place that was reached here in the other', async () => {
    await home.owner.put('/progress', {
      itemId: rip.id,
      positionSec: 300,
      updatedAt: new Date(Date.UTC(2019, 0)),
    });
    const film = await bringMergeAndTakeBack({
      viewings: [lovedIn(2020, HARBOUR)],
    });

    assert.deepEqual(
      [film.isWatched, film.progress?.positionSec],
      [false, 300],
    );
  });

  it('keeps the favorite that the other was made here', async () => {
    await home.like(rip);
    const film = await bringMergeAndTakeBack({
      viewings: [lovedIn(2020, HARBOUR)],
    });

    assert.equal(film.isFavorite, true);
  });

  it('removes a playlist that had the copy', async () => {
    await bringMergeAndTakeBack({
      playlists: [
        { key: '1', accountId: ADA.id, name: 'Sea', itemKeys: [HARBOUR.key] },
      ],
    });

    assert.deepEqual((await home.ask('/playlists')).items, []);
  });
});
