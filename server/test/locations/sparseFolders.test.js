import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';
import { untilEnriched } from '../support/library';
import {
  makeOnlineOnly,
  NEEDS_SPARSE_FILES,
  wasFetched,
} from './support/onlineOnly';

/** For each type of source, a file that may be `stored`, and those that are `online`. */
const FOLDERS = {
  movies: {
    stored: 'Tide (1999)/Tide (1999).mp4',
    online: [
      'Harbour (2001).mkv',
      'Disc (2002)/VIDEO_TS/VIDEO_TS.IFO',
      'Disc (2002)/VIDEO_TS/VTS_01_1.VOB',
      'Old/.plexignore',
      'Tide (1999)/Tide (1999) - 4K.mkv',
      'Tide (1999)/Tide (1999)-trailer.mp4',
      'Tide (1999)/Tide (1999).en.srt',
      'Tide (1999)/Tide (1999).idx',
      'Tide (1999)/Tide (1999).sub',
      'Tide (1999)/movie.nfo',
      'Tide (1999)/poster.jpg',
      'Tide (1999)/fanart.jpg',
    ],
  },
  tv: {
    stored: 'Gulls/Season 1/Gulls S01E02.mp4',
    online: [
      'Gulls/tvshow.nfo',
      'Gulls/season01-poster.jpg',
      'Gulls/Season 1/Gulls S01E01.mp4',
      'Gulls/Season 1/Gulls S01E02-thumb.jpg',
      'Gulls/Season 1/Gulls S01E02.edl',
      'Gulls/Season 1/Gulls S01E03.ts',
    ],
  },
  music: {
    stored: 'Gulls/Shore/02 Two.mp3',
    online: [
      'Best.m3u',
      'Gulls/artist.nfo',
      'Gulls/Shore/01 One.flac',
      'Gulls/Shore/01 One.cue',
      'Gulls/Shore/02 Two.cue',
      'Gulls/Shore/02 Two.lrc',
      'Gulls/Shore/cover.jpg',
    ],
  },
  photos: {
    stored: 'Trip/IMG_2.mov',
    online: [
      'Trip/IMG_1.jpg',
      'Trip/IMG_1.jpg.json',
      'Trip/IMG_1.xmp',
      'Trip/IMG_2.heic',
      'Trip/IMG_3.dng',
      'Trip/IMG_4.mp4',
    ],
  },
  homevideos: {
    stored: 'Beach.mp4',
    online: ['Beach.mp4.json', 'Beach.jpg', 'Party.mts'],
  },
};

const home = shareHousehold();

async function fetchedByScans(type, media, online) {
  for (const file of online) {
    await media.write(file, Buffer.alloc(100_000));
    await makeOnlineOnly(media.pathOf(file));
  }
  await home.add(type, media);
  await home.rescan();
  await untilEnriched(home.owner);
  const fetched = await Promise.all(
    online.map(file => wasFetched(media.pathOf(file))),
  );
  return online.filter((_, at) => fetched[at]);
}

for (const [type, { stored, online }] of Object.entries(FOLDERS)) {
  describe(`scans of ${type} fetch nothing`, NEEDS_SPARSE_FILES, () => {
    it('where every file is only online', async () => {
      const media = await mediaWith();
      assert.deepEqual(await fetchedByScans(type, media, online), []);
    });

    it('for the sake of a file that is on the disk', async () => {
      const media = await mediaWith();
      await (type === 'music' ? media.addTrack(stored) : media.addClip(stored));
      assert.deepEqual(await fetchedByScans(type, media, online), []);
    });
  });
}
