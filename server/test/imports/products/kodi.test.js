import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import mapValues from 'lodash/mapValues';
import { pathsAt } from '../../../src/imports/products/kodi/addresses';
import { scratchFolder } from '../../support/scratch';
import { importFolder } from '../support/importing';
import {
  ALBUM,
  ARTIST,
  EPISODE,
  FILM,
  KodiFolder,
  readKodi,
  SERIES,
  SONG,
} from '../support/kodi/readKodi';
import {
  ADA,
  BEN,
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from '../support/movingHousehold';
import { writeKodi } from '../support/writeKodi';

const DETAILS = {
  originalTitle: 'Trikken',
  sortAs: 'Rails 1',
  year: 1970,
  description: 'The last one of the night.',
  genres: ['Crime', 'Drama'],
  people: [
    { name: 'Bo Reed', role: 'actor', character: 'Guard' },
    { name: 'Ann Vale', role: 'actor', character: 'Driver' },
    { name: 'Ida Fenn', role: 'director' },
    { name: 'Ann Vale', role: 'writer' },
  ],
  score: 7.4,
  studios: ['Owl, Inc.', 'Tern'],
  databaseIds: ['imdb-tt0000417', 'tmdb-775'],
};

const readItem = (...items) => readKodi({ items }).items.at(-1);

describe("Kodi's details", () => {
  const { year, description, genres, people, score, studios } = DETAILS;
  const moods = ['Wistful'];
  const composers = [{ name: 'Max Orr', role: 'composer' }];
  const examples = [
    ['a film', FILM, DETAILS],
    ['a series', SERIES, DETAILS],
    ['an episode', EPISODE, { year, description, people, score }],
    [
      'a music video',
      { ...FILM, kind: 'musicVideo' },
      { year, description, genres, studios },
    ],
    ['an artist', ARTIST, { description, genres, moods }],
    ['a song', SONG, { year, genres, moods, people: composers }],
  ];
  for (const [what, item, details] of examples) {
    it(`come for ${what}`, () => {
      assert.deepEqual(readItem({ ...item, ...details }).details, {
        title: item.title,
        ...details,
      });
    });
  }

  it('come for an album', () => {
    const details = { year, description, genres, moods, score, studios };
    const [album] = readKodi({ items: [{ ...ALBUM, ...details }, SONG] }).items;
    assert.deepEqual(album.details, { title: 'Shore', ...details });
  });

  it("give a song its year from Kodi 18's older layout", () => {
    const { items } = readKodi({ release: 18, items: [{ ...SONG, year }] });
    assert.equal(items[0].details.year, year);
  });

  it("make a film's set its collection", () => {
    const { details } = readItem({ ...FILM, collections: ['Rails'] });
    assert.equal(details.collection, 'Rails');
  });

  it('give the age in a certificate', () => {
    const { details } = readItem({ ...FILM, ageRating: 'Rated PG-13' });
    assert.deepEqual([details.ageRating, details.minAge], ['PG-13', 13]);
  });

  it("lose Kodi's markup in a plot", () => {
    const { details } = readItem({ ...FILM, description: '[B]One[/B][CR]Two' });
    assert.equal(details.description, 'One\nTwo');
  });

  it('place an episode in its series and season', () => {
    const { items, titleOf } = readKodi({ items: [SERIES, EPISODE] });
    const { parentKey, season, episode } = items.at(-1);
    assert.deepEqual([titleOf(parentKey), season, episode], ['Lock', 1, 2]);
  });

  it('leave a single outside any album', () => {
    const { items } = readKodi({ items: [{ ...ALBUM, title: '' }, SONG] });
    assert.deepEqual(
      items.map(item => [item.kind, item.parentKey]),
      [['track', null]],
    );
  });

  it("do not name a whole file after a cue sheet's first song", () => {
    const { items } = new KodiFolder({
      items: [SONG, { ...SONG, key: 'next', title: 'Dive' }],
    })
      .change('MyMusic83', 'update song set iEndOffset = idSong * 1000')
      .read();
    assert.deepEqual(
      items.map(item => item.details),
      [{}],
    );
  });
});

describe("Kodi's files", () => {
  const examples = {
    'on Windows': ['D:\\Films\\100%25 Tram.mkv', 'D:\\Films\\100%25 Tram.mkv'],
    'on a share, without the password': [
      'smb://ann:p@ss@nas/Films/Me@Home %20?.mkv',
      'smb://nas/Films/Me@Home %20?.mkv',
    ],
    'over NFS': [
      'nfs://nas/Films/This | That.mkv',
      'nfs://nas/Films/This | That.mkv',
    ],
    'over WebDAV, which escapes them': [
      'davs://ann:pw@nas:443/Caf%c3%a9%20Tram.mkv|auth=pw',
      'davs://nas:443/Café Tram.mkv',
    ],
    'in several parts': [
      'stack://smb://ann:pw@nas/Salt,, Stone cd1.avi , smb://ann:pw@nas/Salt ,, Stone cd2.avi',
      'smb://nas/Salt, Stone cd1.avi',
      'smb://nas/Salt , Stone cd2.avi',
    ],
    "in a Blu-ray's folder": [
      'bluray://smb%3a%2f%2fann%3apw%40nas%2fTram%2f/BDMV/PLAYLIST/00800.mpls',
      'smb://nas/Tram/BDMV/PLAYLIST/00800.mpls',
    ],
    'in a disc image': [
      'bluray://udf%3a%2f%2f%252fFilms%252fTram.iso%2f/BDMV/PLAYLIST/00800.mpls',
      '/Films/Tram.iso/BDMV/PLAYLIST/00800.mpls',
    ],
    'in an archive': [
      'rar://%2fFilms%2fTram.rar/Tram.mkv',
      '/Films/Tram.rar/Tram.mkv',
    ],
  };
  for (const [where, [address, ...paths]] of Object.entries(examples)) {
    it(`are found ${where}`, () => assert.deepEqual(pathsAt(address), paths));
  }

  it('make one film where they are its parts', () => {
    const { paths } = readItem({
      ...FILM,
      paths: ['stack:///films/cd1.avi , /films/cd2.avi'],
    });
    assert.deepEqual(paths, ['/films/cd1.avi', '/films/cd2.avi']);
  });

  it("do not include an add-on's stream", () => {
    const { paths } = readItem({
      ...FILM,
      paths: ['plugin://plugin.video.owl/?token=1'],
    });
    assert.deepEqual(paths, []);
  });

  for (const release of [21, 22]) {
    it(`include a film's versions in Kodi ${release}, but not its extras`, () => {
      const paths = ['/films/Tram.mkv', '/films/Tram - Uncut.mkv'];
      const film = { ...FILM, paths, extras: ['/films/extras/Making.mkv'] };
      const { items } = readKodi({ release, items: [film] });
      assert.deepEqual(
        items.map(item => item.paths),
        [paths],
      );
    });
  }
});

describe("Kodi's pictures", () => {
  const originals = scratchFolder();

  /** A stand-in for a picture, which holds its own name. */
  function picture(name) {
    fs.writeFileSync(path.join(originals, name), name);
    return path.join(originals, name);
  }

  const nameOf = ({ file }) => fs.readFileSync(file, 'utf8');
  const withPoster = () =>
    new KodiFolder({
      items: [{ ...FILM, pictures: { primary: picture('poster') } }],
    });
  const picturesIn = folder =>
    mapValues(
      folder.read().items.find(item => item.kind !== 'series').pictures,
      nameOf,
    );

  const examples = [
    ['a film', FILM, { primary: 'poster', backdrop: 'fanart', logo: 'logo' }],
    [
      'an episode and its season',
      EPISODE,
      { primary: 'still', season: 'season' },
    ],
    ['an artist', ARTIST, { primary: 'portrait', backdrop: 'fanart' }],
  ];
  for (const [what, item, names] of examples) {
    it(`come from its cache for ${what}`, () => {
      const pictures = mapValues(names, picture);
      const folder = new KodiFolder({ items: [SERIES, { ...item, pictures }] });
      assert.deepEqual(picturesIn(folder), names);
    });
  }

  it("include an actor's portrait", () => {
    const people = [
      { name: 'Ann Vale', role: 'actor', picture: picture('ann') },
    ];
    const { details } = readItem({ ...FILM, people });
    assert.equal(nameOf(details.people[0].picture), 'ann');
  });

  it('are found where Thumbnails is a link to another disk', () => {
    const folder = withPoster();
    const moved = path.join(scratchFolder(), 'cache');
    fs.renameSync(path.join(folder.path, 'Thumbnails'), moved);
    fs.symlinkSync(moved, path.join(folder.path, 'Thumbnails'));
    assert.deepEqual(picturesIn(folder), { primary: 'poster' });
  });

  it('leave out a file that Kodi has not cached', () => {
    const folder = withPoster().change(
      'MyVideos131',
      `update art set url = '${picture('private')}'`,
    );
    assert.deepEqual(picturesIn(folder), {});
  });

  it('leave out a path that climbs out of the cache', () => {
    const folder = withPoster();
    const steps = path.relative(
      path.join(folder.path, 'Thumbnails'),
      picture('private'),
    );
    folder.change('Textures13', `update texture set cachedurl = '${steps}'`);
    assert.deepEqual(picturesIn(folder), {});
  });

  it('leave out a link that leads out of the cache', () => {
    const folder = withPoster().change(
      'Textures13',
      "update texture set cachedurl = 'link.jpg'",
    );
    fs.symlinkSync(
      picture('private'),
      path.join(folder.path, 'Thumbnails/link.jpg'),
    );
    assert.deepEqual(picturesIn(folder), {});
  });

  it('leave out a frame that Kodi took for lack of a poster', () => {
    const url = 'image://video@%2ffilms%2fTram.mkv/';
    const folder = withPoster()
      .change('MyVideos131', `update art set type = 'thumb', url = '${url}'`)
      .change('Textures13', `update texture set url = '${url}'`);
    assert.deepEqual(picturesIn(folder), {});
  });
});

describe('an import from Kodi', () => {
  const home = movingHousehold();

  it('shows a film with its plot, its watched mark and where its second viewing stopped', async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    const above = scratchFolder();
    writeKodi(path.join(above, '.kodi/userdata'), {
      accounts: [ADA, BEN],
      items: [
        { ...HARBOUR, paths: [`smb://ada:secret@nas/films/${HARBOUR_FILE}`] },
      ],
      viewings: [
        {
          accountId: BEN.id,
          itemKey: HARBOUR.key,
          isWatched: true,
          positionSec: 600,
          playedAt: Date.UTC(2019, 2, 9),
        },
      ],
    });
    await importFolder(home.owner, above, {
      profiles: { [BEN.id]: home.owner.profile.id },
    });

    const { description, isWatched, progress } = await home.only('movie');
    assert.deepEqual(
      [description, isWatched, progress.positionSec],
      [HARBOUR.description, true, 600],
    );
  });
});
