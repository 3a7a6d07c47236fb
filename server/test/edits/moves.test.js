import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';

const WOLVES = 'Wolves (2001)/Wolves (2001).mp4';
const KITTENS = 'Kittens (2002).mp4';
const SHARKS = 'Sharks (2003).mp4';

describe("a folder's corrections when files move", () => {
  const home = shareHousehold({ enriches: false });

  async function ratedMedia(ratings, ...files) {
    const media = await mediaWith(...files);
    const source = await home.add('movies', media);
    for (const [folder, ageRating] of Object.entries(ratings)) {
      await home.owner
        .put(`/sources/${source.id}/edits`, { folder, ageRating })
        .expect(200);
    }
    return { media, source };
  }

  const ratingOf = async title => (await home.find('movie', title)).ageRating;

  it("outlast a rename, and still win over the source's", async () => {
    const { media } = await ratedMedia(
      { '': 'G', Late: 'R' },
      `Late/${WOLVES}`,
    );
    await media.move('Late', 'Night');
    await home.rescan();

    assert.equal(await ratingOf('Wolves'), 'R');
  });

  it('reach a file that arrives after the folder above was renamed', async () => {
    const { media } = await ratedMedia(
      { 'Films/Late': 'R' },
      `Films/Late/${WOLVES}`,
    );
    await media.move('Films', 'Cinema');
    await home.rescan();
    await media.addClip(`Cinema/Late/${SHARKS}`);
    await home.rescan();

    assert.equal(await ratingOf('Sharks'), 'R');
  });

  it('can be undone under the new name', async () => {
    const { media, source } = await ratedMedia({ Late: 'R' }, `Late/${WOLVES}`);
    await media.move('Late', 'Night');
    await home.rescan();
    await home.owner
      .delete(`/sources/${source.id}/edits?folder=Night`)
      .expect(204);

    assert.equal(await ratingOf('Wolves'), null);
  });

  it('do not spread to other files when two folders are merged', async () => {
    const { media } = await ratedMedia(
      { Kids: 'G' },
      `Kids/${KITTENS}`,
      `Late/${SHARKS}`,
    );
    await media.move(`Late/${SHARKS}`, `All/${SHARKS}`);
    await media.move(`Kids/${KITTENS}`, `All/${KITTENS}`);
    await home.rescan();

    assert.deepEqual(
      [await ratingOf('Kittens'), await ratingOf('Sharks')],
      ['G', null],
    );
  });

  it('give way to those of the folder that a file is moved into', async () => {
    const { media } = await ratedMedia(
      { Kids: 'G', Late: 'R' },
      `Kids/${SHARKS}`,
      `Late/${WOLVES}`,
    );
    await media.move(`Kids/${SHARKS}`, `Late/${SHARKS}`);
    await home.rescan();

    assert.equal(await ratingOf('Sharks'), 'R');
  });

  it("keep a renamed children's folder open to them", async () => {
    const { media } = await ratedMedia(
      { '': 'R', Kids: 'G' },
      `Kids/${KITTENS}`,
    );
    await media.move('Kids', 'Children');
    await home.rescan();

    assert.equal(await ratingOf('Kittens'), 'G');
  });

  it("do not keep a film rated low once it leaves the children's folder", async () => {
    const { media } = await ratedMedia(
      { '': 'R', Kids: 'G' },
      `Kids/${KITTENS}`,
      `Kids/${SHARKS}`,
    );
    await media.move(`Kids/${SHARKS}`, SHARKS);
    await home.rescan();

    assert.equal(await ratingOf('Sharks'), 'R');
  });

  it('stay with a file that moves to the top of its source', async () => {
    const { media } = await ratedMedia({ Late: 'R' }, `Late/${SHARKS}`);
    await media.move(`Late/${SHARKS}`, SHARKS);
    await home.rescan();

    assert.equal(await ratingOf('Sharks'), 'R');
  });

  it('stay with a file that moves to another source', async () => {
    const { media } = await ratedMedia({ '': 'R' }, SHARKS, WOLVES);
    const { media: other } = await ratedMedia({}, KITTENS);
    await fs.rename(media.pathOf(SHARKS), other.pathOf(SHARKS));
    await home.rescan();

    assert.equal(await ratingOf('Sharks'), 'R');
  });

  it("reach a new episode after the series' folder was renamed", async () => {
    const media = await mediaWith('Quay/Season 1/S01E01.mp4');
    const source = await home.add('tv', media);
    await home.owner
      .put(`/sources/${source.id}/edits`, {
        folder: 'Quay',
        ageRating: 'TV-MA',
      })
      .expect(200);
    await media.move('Quay', 'Quay (2011)');
    await home.rescan();
    await media.addClip('Quay (2011)/Season 1/S01E02.mp4');
    await home.rescan();

    assert.equal((await home.find('episode', 'Episode 2')).ageRating, 'TV-MA');
  });
});
