import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { scratchFolder } from '../support/scratch';
import {
  ADA,
  BEN,
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from './support/movingHousehold';

const IN_2019 = Date.UTC(2019, 2, 9, 21);
const IN_2020 = Date.UTC(2020, 5, 1, 20);

const home = movingHousehold();
let film;

beforeEach(async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  film = await home.only('movie');
});

const byAda = fields => ({
  accountId: ADA.id,
  itemKey: HARBOUR.key,
  playedAt: IN_2019,
  ...fields,
});

const bring = (viewings, options) =>
  home.bring({ items: [HARBOUR], viewings }, options);

const playTo = (positionSec, updatedAt = new Date()) =>
  home.owner
    .put('/progress', { itemId: film.id, positionSec, updatedAt })
    .expect(200);

async function stateFor(phone = home.owner) {
  const { body } = await phone.get(`/items/${film.id}`);
  const { body: history } = await phone.get('/history');
  return {
    isWatched: body.isWatched,
    isFavorite: body.isFavorite,
    positionSec: body.progress?.positionSec ?? null,
    plays: history.items.map(entry => Date.parse(entry.playedAt)),
  };
}

const UNTOUCHED = {
  isWatched: false,
  isFavorite: false,
  positionSec: null,
  plays: [],
};

describe("an account's history", () => {
  it('comes with a watched mark and its date', async () => {
    await bring([byAda({ isWatched: true })]);

    assert.deepEqual(await stateFor(), {
      ...UNTOUCHED,
      isWatched: true,
      positionSec: 0,
      plays: [IN_2019],
    });
  });

  it('gives each person their own Continue watching', async () => {
    const ben = await home.server.addViewer({ name: 'Ben' });
    await bring(
      [
        byAda({ positionSec: 600 }),
        byAda({ accountId: BEN.id, positionSec: 1200 }),
      ],
      {
        profiles: { [ADA.id]: home.owner.profile.id, [BEN.id]: ben.profile.id },
      },
    );

    const placesOf = async phone => {
      const { rows } = (await phone.get('/home')).body;
      return rows[0].items.map(item => item.progress.positionSec);
    };
    assert.deepEqual(
      [await placesOf(home.owner), await placesOf(ben)],
      [[600], [1200]],
    );
  });

  it('keeps a film watched that is being watched again', async () => {
    await bring([byAda({ isWatched: true, positionSec: 600 })]);

    const { isWatched, positionSec } = await stateFor();
    assert.deepEqual([isWatched, positionSec], [true, 600]);
  });

  it('stays behind where the account is left out', async () => {
    await bring([byAda({ isWatched: true, isFavorite: true })], {
      profiles: {},
    });

    assert.deepEqual(await stateFor(), UNTOUCHED);
  });

  it('moves when the account is given to another profile', async () => {
    const ada = await home.server.addViewer({ name: 'Ada' });
    await bring([byAda({ positionSec: 600 })]);
    await bring([byAda({ positionSec: 600 })], {
      profiles: { [ADA.id]: ada.profile.id },
    });

    assert.deepEqual(await stateFor(), UNTOUCHED);
    assert.equal((await stateFor(ada)).positionSec, 600);
  });
});

describe('progress that was made here', () => {
  it('stands where it is newer, and still gets the watched mark', async () => {
    assert.equal((await playTo(300)).body.isWatched, false);
    await bring([byAda({ isWatched: true, positionSec: 600 })]);

    const { isWatched, positionSec } = await stateFor();
    assert.deepEqual([isWatched, positionSec], [true, 300]);
  });

  it('gives way where it is older', async () => {
    await playTo(300, new Date(IN_2019));
    await bring([byAda({ positionSec: 600, playedAt: IN_2020 })]);

    assert.equal((await stateFor()).positionSec, 600);
  });

  it('stands against a date in the future', async () => {
    await playTo(300, new Date(IN_2019));
    await bring([byAda({ positionSec: 600, playedAt: Date.UTC(2099, 0) })]);

    assert.equal((await stateFor()).positionSec, 300);
  });
});

describe('a second run', () => {
  it('doubles nothing', async () => {
    const viewings = [byAda({ isWatched: true, isFavorite: true })];
    await bring(viewings);
    const first = await stateFor();
    await bring(viewings);

    assert.deepEqual(await stateFor(), first);
  });

  it('brings what was watched there since', async () => {
    await bring([byAda({ positionSec: 600 })]);
    await bring([byAda({ isWatched: true, playedAt: IN_2020 })]);

    assert.deepEqual(await stateFor(), {
      ...UNTOUCHED,
      isWatched: true,
      positionSec: 0,
      plays: [IN_2020, IN_2019],
    });
  });

  it('does not bring back what the viewer has removed here', async () => {
    const viewings = [byAda({ isWatched: true, isFavorite: true })];
    await bring(viewings);
    for (const address of [
      `/watched/${film.id}`,
      `/favorites/${film.id}`,
      '/history',
    ]) {
      await home.owner.delete(address).expect(204);
    }
    await bring(viewings);

    assert.deepEqual(await stateFor(), { ...UNTOUCHED, positionSec: 0 });
  });

  it('loses nothing that the other server has lost', async () => {
    await bring([byAda({ isWatched: true, isFavorite: true })]);
    const first = await stateFor();
    await bring([]);

    assert.deepEqual(await stateFor(), first);
  });
});

describe('taking an import back', () => {
  const EVERYTHING = byAda({
    isWatched: true,
    positionSec: 600,
    isFavorite: true,
    playedAt: IN_2020,
  });

  it('removes its marks, places, plays and favorites', async () => {
    await home.takeBack(await bring([EVERYTHING]));

    assert.deepEqual(await stateFor(), UNTOUCHED);
  });

  it('gives back what was here before', async () => {
    await playTo(300, new Date(IN_2019));
    await home.like(film);
    const before = await stateFor();
    await home.takeBack(await bring([EVERYTHING]));

    assert.deepEqual(await stateFor(), before);
  });

  it('keeps the place that was reached here since, without the imported mark', async () => {
    const done = await bring([EVERYTHING]);
    await playTo(900);
    await home.takeBack(done);

    const { isWatched, positionSec } = await stateFor();
    assert.deepEqual([isWatched, positionSec], [false, 900]);
  });

  it('gives back a place that a phone handed in late', async () => {
    const done = await bring([EVERYTHING]);
    await playTo(300, new Date(IN_2019));
    await home.takeBack(done);

    assert.equal((await stateFor()).positionSec, 300);
  });

  it('removes its place from a film that was marked as unwatched here', async () => {
    const done = await bring([EVERYTHING]);
    await home.owner.delete(`/watched/${film.id}`).expect(204);
    await home.takeBack(done);

    assert.equal((await stateFor()).positionSec, 0);
  });

  it("leaves another import's, until that is taken back too", async () => {
    const first = await bring([EVERYTHING]);
    const second = await bring([byAda({ positionSec: 60, isFavorite: true })], {
      folder: scratchFolder(),
    });

    await home.takeBack(first);
    assert.deepEqual(await stateFor(), {
      isWatched: false,
      isFavorite: true,
      positionSec: 60,
      plays: [IN_2019],
    });
    await home.takeBack(second);
    assert.deepEqual(await stateFor(), UNTOUCHED);
  });
});
