import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { IndexerService } from '../../src/scanner/indexing/indexer.service';
import { BLUE, plain } from '../artwork/pictures';
import { mediaWith } from '../scanner/support/mediaFolder';
import { busyHousehold, moveMedia } from './support';

const KITTENS = 'Kids/Kittens (2002).mp4';
const SHARKS = 'Late/Sharks (2003).mp4';
const SEASONS = [
  'Quay/Season 1/Quay S01E01.mp4',
  'Quay/Season 2/Quay S02E01.mp4',
];

const rated = (tag, rating) => `<${tag}><mpaa>${rating}</mpaa></${tag}>`;

describe('adding a source again shows a child nothing new', () => {
  const home = busyHousehold();
  const addChild = () =>
    home.server.addViewer({ ageLimit: 7, allowUnrated: true });

  it('where the folder above their ticked source holds more', async () => {
    const media = await mediaWith(KITTENS, SHARKS);
    const kids = await home.addAt('movies', media.pathOf('Kids'));
    const child = await home.server.addViewer({ sourceIds: [kids.id] });
    await home.remove(kids);
    await home.add('movies', media);

    assert.ok(!(await home.seenBy(child, 'movie')).includes('Sharks'));
  });

  it('where the folder above their ticked source is filled later', async () => {
    const media = await mediaWith(KITTENS);
    const kids = await home.addAt('movies', media.pathOf('Kids'));
    const child = await home.server.addViewer({ sourceIds: [kids.id] });
    await home.remove(kids);
    await home.add('movies', media);
    await media.addClip(SHARKS);
    await home.rescan();

    assert.ok(!(await home.seenBy(child, 'movie')).includes('Sharks'));
  });

  it('where their ticked folder returns as a type that lists more of it', async () => {
    const media = await mediaWith(KITTENS);
    await media.write('Private/Party.jpg', await plain(BLUE).jpeg().toBuffer());
    const films = await home.add('movies', media);
    const child = await home.server.addViewer({ sourceIds: [films.id] });
    await home.remove(films);
    await home.add('photos', media);

    assert.deepEqual(await home.seenBy(child, 'photo'), []);
  });

  it('while the scan is still under way', async t => {
    const media = await mediaWith(SHARKS);
    const source = await home.add('movies', media);
    await home.rateFolder(source, 'Late', 'R');
    const child = await addChild();
    await home.remove(source);
    await moveMedia(media);

    const seen = [];
    const indexer = home.server.app.get(IndexerService);
    const index = indexer.index.bind(indexer);
    t.mock.method(indexer, 'index', async (...batch) => {
      await index(...batch);
      seen.push(await home.seenBy(child, 'movie'));
    });
    await home.add('movies', media);

    assert.deepEqual(seen, [[]]);
  });

  it('where a rated folder gained a file meanwhile', async () => {
    const media = await mediaWith(KITTENS, SHARKS);
    const source = await home.add('movies', media);
    await home.rateFolder(source, 'Late', 'R');
    const child = await addChild();
    await home.remove(source);
    await moveMedia(media);
    await media.addClip('Late/Wolves (2001).mp4');
    await home.add('movies', media);

    assert.deepEqual(await home.seenBy(child, 'movie'), ['Kittens']);
  });

  it("where a children's folder was mixed with other films", async () => {
    const media = await mediaWith(KITTENS);
    const source = await home.add('movies', media);
    await home.rateFolder(source, 'Kids', 'G');
    const child = await home.server.addViewer({ ageLimit: 7 });
    await home.remove(source);
    await moveMedia(media);
    await media.move('Kids', 'Mixed');
    await media.addClip('Mixed/Sharks (2003).mp4');
    await home.add('movies', media);

    assert.deepEqual(await home.seenBy(child, 'movie'), ['Kittens']);
  });

  it("where a season is added without its series' NFO file", async () => {
    const media = await mediaWith(...SEASONS);
    await media.write('Quay/tvshow.nfo', rated('tvshow', 'TV-MA'));
    const child = await addChild();
    await home.remove(await home.add('tv', media));
    await home.addAt('tv', media.pathOf('Quay/Season 1'));

    assert.deepEqual(
      [await home.seenBy(child, 'series'), await home.seenBy(child, 'episode')],
      [[], []],
    );
  });

  it('where the seasons of a corrected series return as two sources', async () => {
    const media = await mediaWith(...SEASONS);
    const source = await home.add('tv', media);
    await home.correct(await home.find('series', 'Quay'), { ageRating: 'R' });
    const child = await addChild();
    await home.remove(source);
    await home.addAt('tv', media.pathOf('Quay/Season 1'));
    await home.addAt('tv', media.pathOf('Quay/Season 2'));

    assert.equal((await home.list('episode')).length, 2);
    assert.deepEqual(await home.seenBy(child, 'episode'), []);
  });

  it('where its films already live on in a copy of it', async () => {
    const media = await mediaWith(SHARKS);
    await media.copy('Late', 'Copy');
    const source = await home.addAt('movies', media.pathOf('Late'));
    await home.correct(await home.find('movie', 'Sharks'), { ageRating: 'R' });
    const child = await addChild();
    await home.remove(source);
    await home.addAt('movies', media.pathOf('Copy'));
    await home.addAt('movies', media.pathOf('Late'));

    assert.deepEqual(await home.seenBy(child, 'movie'), []);
  });

  it('where films return as home videos', async () => {
    const media = await mediaWith(SHARKS);
    const source = await home.add('movies', media);
    await home.correct(await home.find('movie', 'Sharks'), { ageRating: 'R' });
    const child = await addChild();
    await home.remove(source);
    await home.add('homevideos', media);

    assert.deepEqual(await home.seenBy(child, 'homevideo'), []);
  });

  it("where a trailer has only its film's rating", async () => {
    const folder = 'Sharks (2003)';
    const media = await mediaWith(
      `${folder}/Deep Water.mp4`,
      `${folder}/Trailers/Teaser.mp4`,
    );
    await media.write(`${folder}/movie.nfo`, rated('movie', 'R'));
    const child = await addChild();
    await home.remove(await home.add('movies', media));
    await home.add('movies', media);

    const { extras } = await home.open((await home.list('movie'))[0]);
    await child.get(`/items/${extras[0].id}`).expect(404);
  });
});

describe("a child's progress from while the folder above was not ticked", () => {
  const home = busyHousehold();

  it('is refused as hidden, and is taken once the owner ticks it', async () => {
    const media = await mediaWith(KITTENS, SHARKS);
    const kids = await home.addAt('movies', media.pathOf('Kids'));
    const child = await home.server.addViewer({ sourceIds: [kids.id] });
    const { id: itemId } = await home.find('movie', 'Kittens');
    const profileId = child.profile.id;
    const report = () => child.put('/progress', { itemId, positionSec: 1 });
    await home.remove(kids);
    const above = await home.add('movies', media);

    await report().expect(404);
    await child
      .post('/downloads/forbidden', { profileId, itemIds: [itemId] })
      .expect(200, { forbiddenIds: [itemId] });
    await home.owner.patch(`/profiles/${profileId}`, { sourceIds: [above.id] });
    await report().expect(200);
  });
});
