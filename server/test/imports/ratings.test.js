import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { beforeEach, describe, it } from 'node:test';
import { mediaWith } from '../scanner/support/mediaFolder';
import {
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from './support/movingHousehold';

const home = movingHousehold();

const bringFilm = fields => home.bring({ items: [{ ...HARBOUR, ...fields }] });

describe('a film that the other server rated for adults, to a child who may see unrated ones,', () => {
  let media;
  let child;

  beforeEach(async () => {
    media = await home.addVideos('movies', HARBOUR_FILE);
    child = await home.server.addViewer({ ageLimit: 10, allowUnrated: true });
    await bringFilm({ ageRating: 'R' });
  });

  it('stays hidden when a later run finds no rating', async () => {
    await bringFilm({ ageRating: null });

    assert.deepEqual(await home.seenBy(child, 'movie'), []);
  });

  it('is shown once the other server rates it for her age', async () => {
    await bringFilm({ ageRating: 'PG' });

    assert.deepEqual(await home.seenBy(child, 'movie'), ['Harbour']);
  });

  it('stays hidden when its NFO file has a lower rating', async () => {
    const nfo = '<movie><mpaa>PG</mpaa></movie>';
    await media.write(HARBOUR_FILE.replace('.mp4', '.nfo'), nfo);
    await home.rescan();

    assert.deepEqual(await home.seenBy(child, 'movie'), []);
  });

  it('is hidden as a copy in another source too', async () => {
    const other = await mediaWith();
    await fs.cp(media.root, other.root, {
      recursive: true,
      preserveTimestamps: true,
    });
    await home.add('movies', other);

    assert.deepEqual(await home.seenBy(child, 'movie'), []);
  });
});

describe('a film that the other server took for a cartoon', () => {
  it('is hidden from a child once that server knows it as another, unrated film', async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    const child = await home.server.addViewer({ ageLimit: 6 });
    await bringFilm({ title: 'Harbour Mice', ageRating: 'G' });
    await bringFilm({ ageRating: null });

    assert.deepEqual(await home.seenBy(child, 'movie'), []);
  });
});
