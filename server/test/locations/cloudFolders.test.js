import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { mediaWith } from '../scanner/support/mediaFolder';
import { untilEnriched } from '../support/library';
import { makeMedia } from '../support/media';
import { waitFor } from '../support/waitFor';
import {
  makeOnlineOnly,
  NEEDS_SPARSE_FILES,
  SYNCED_AT,
} from './support/onlineOnly';
import { shareStudio } from './support/studio';

const FILM = 'Harbour (2001).mp4';

const home = shareStudio();
const connect = (type, { root }) =>
  home.connect(type, { path: root, isCloud: true });

describe('a cloud folder', NEEDS_SPARSE_FILES, () => {
  it('lists an online-only film by its name, without reading it', async () => {
    const media = await mediaWith(FILM);
    await makeOnlineOnly(media.pathOf(FILM));
    const { problemCount } = await connect('movies', media);

    const { year, durationSec, artworkUrl } = await home.find(
      'movie',
      'Harbour',
    );
    assert.deepEqual(
      [year, durationSec, artworkUrl, problemCount],
      [2001, null, null, 0],
    );
  });

  it('reads a film that is on the disk at once', async () => {
    await connect('movies', await mediaWith(FILM));
    await untilEnriched(home.owner);
    const { durationSec, thumbhash } = await home.find('movie', 'Harbour');
    assert.ok(durationSec && thumbhash);
  });

  it('lists online-only episodes under their series', async () => {
    const media = await mediaWith('Tides/S01E02.mp4');
    await makeOnlineOnly(media.pathOf('Tides/S01E02.mp4'));
    await connect('tv', media);

    const { children, artworkUrl } = await home.find('series', 'Tides');
    assert.deepEqual([children[0].episode, artworkUrl], [2, null]);
  });

  it('learns the rest about a film as it plays, without ending that playback', async () => {
    const media = await mediaWith(FILM);
    const download = await makeOnlineOnly(media.pathOf(FILM));
    await connect('movies', media);
    const [movie] = await home.list('movie');

    await download();
    const { url } = await home.play(movie);
    await waitFor(async () => (await home.list('movie'))[0].thumbhash);
    assert.equal(Math.round((await home.open(movie)).durationSec), 2);
    await home.owner.get(url).expect(200);
  });

  it('gives a played track its tags, and keeps it the same item', async () => {
    const media = await mediaWith();
    await media.addTrack('Gulls/Shore/01 one.mp3', { title: 'Low Tide' });
    const download = await makeOnlineOnly(
      media.pathOf('Gulls/Shore/01 one.mp3'),
    );
    await connect('music', media);
    const [track] = await home.list('track');
    assert.equal(track.album, 'Shore');

    await download();
    await home.play(track);
    await waitFor(async () => (await home.open(track)).title === 'Low Tide');
  });

  it('measures a photo once it has been shown', async () => {
    const media = await mediaWith();
    await makeMedia(
      media.pathOf('a.jpg'),
      '-f lavfi -i color=red:s=32x24 -frames:v 1',
    );
    const download = await makeOnlineOnly(media.pathOf('a.jpg'));
    await connect('photos', media);
    const [photo] = await home.list('photo');

    await download();
    await home.owner.get(photo.artworkUrl).expect(200);
    await waitFor(async () => (await home.open(photo)).width === 32);
  });

  it('knows a video that was renamed after its content left the disk', async () => {
    const media = await mediaWith();
    await media.addClip('Picnic.mp4', { date: SYNCED_AT });
    await connect('homevideos', media);
    const [{ id }] = await home.list('homevideo');

    await makeOnlineOnly(media.pathOf('Picnic.mp4'));
    await media.move('Picnic.mp4', '2021/Lunch.mp4');
    await home.rescan();
    assert.equal((await home.open({ id })).file, '2021/Lunch.mp4');
  });
});
