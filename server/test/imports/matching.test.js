import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { folderOf } from '../../src/core/paths';
import { matchItems } from '../../src/imports/matching/matchItems';

const NO_NUMBERS = { season: null, episode: null, episodeEnd: null };

const ourFilm = (path, fields) => ({
  ...NO_NUMBERS,
  id: `${fields?.sourcePath ?? ''}${path}`,
  kind: 'movie',
  sourcePath: '/mnt/Movies',
  folder: folderOf(path),
  paths: [path],
  ...fields,
});

const ourSeries = (folder, fields) =>
  ourFilm(folder, {
    kind: 'series',
    folder,
    paths: [],
    namedTitle: folder,
    ...fields,
  });

const ourEpisode = (parent, path, episode = 1, fields = {}) =>
  ourFilm(path, {
    kind: 'episode',
    parent,
    parentId: parent.id,
    season: 1,
    episode,
    ...fields,
  });

const theirFilm = (path, details) => ({
  ...NO_NUMBERS,
  key: path,
  kind: 'movie',
  paths: [path],
  details: { title: path, ...details },
});

const theirSeries = (title, details) => ({
  ...theirFilm(title, details),
  kind: 'series',
  paths: [],
});

const theirEpisode = (parent, path, episode = 1) => ({
  ...theirFilm(path),
  kind: 'episode',
  key: `${path} ${episode}`,
  parent,
  parentKey: parent.key,
  season: 1,
  episode,
});

const matchedIds = (theirs, ours) =>
  matchItems(theirs, ours).matches.map(match => match.ours.id);

const reasons = (theirs, ours) =>
  matchItems(theirs, ours).misses.map(miss => miss.reason);

describe('a film', () => {
  const FILE = 'Café Noir (2001)/Café Noir.mkv';
  const film = ourFilm(FILE, { namedTitle: 'Café Noir', namedYear: 2001 });

  const SPELLINGS = {
    'in a container': `/data/${FILE}`,
    'on a Windows drive': `D:\\Films\\${FILE.replace('/', '\\')}`,
    'on a Windows share': `\\\\nas\\films\\${FILE.replace('/', '\\')}`,
    'at the address of a share': `smb://nas/films/${FILE}`,
    'with the accents that macOS writes': `/Volumes/${FILE}`.normalize('NFD'),
    'in other capitals': `/data/${FILE.toUpperCase()}`,
  };
  for (const [how, path] of Object.entries(SPELLINGS)) {
    it(`matches its path ${how}`, () => {
      assert.deepEqual(matchedIds([theirFilm(path)], [film]), [film.id]);
    });
  }

  it('matches in another folder where its name has its title and year', () => {
    const moved = ourFilm('Drama/Tram (1970).mkv', {
      namedTitle: 'Tram',
      namedYear: 1970,
    });
    assert.deepEqual(matchedIds([theirFilm('/new/Tram (1970).mkv')], [moved]), [
      moved.id,
    ]);
  });

  it('does not match a remake whose file has the same name', () => {
    const remake = theirFilm('/data/Café Noir (2019)/Café Noir.mkv');
    assert.deepEqual(reasons([remake], [film]), ['noFile']);
  });

  it('matches the one of two files whose path agrees for longer', () => {
    const ours = ['/hd/', '/4k/'].map(sourcePath =>
      ourFilm(FILE, { sourcePath }),
    );
    assert.deepEqual(matchedIds([theirFilm(`/data/4k/${FILE}`)], ours), [
      ours[1].id,
    ]);
  });

  it('is in doubt between two files that fit equally well', () => {
    const ours = ['/hd/', '/4k/'].map(sourcePath =>
      ourFilm(FILE, { sourcePath }),
    );
    assert.deepEqual(reasons([theirFilm(`/data/${FILE}`)], ours), [
      'severalFiles',
    ]);
  });

  it('is in doubt where two different films of theirs fit our one file', () => {
    const theirs = [theirFilm(`/a/${FILE}`), theirFilm(`/b/${FILE}`)];
    assert.deepEqual(reasons(theirs, [film]), ['severalFiles', 'severalFiles']);
  });

  it('matches both of their entries where it is in two of their libraries', () => {
    const theirs = ['all', 'kids'].map(key => ({
      ...theirFilm(`/a/${FILE}`),
      key,
    }));
    assert.deepEqual(matchedIds(theirs, [film]), [film.id, film.id]);
  });

  it("matches a disc that they know by the film's folder", () => {
    const disc = ourFilm('Tram (1970)/VIDEO_TS/VTS_01_1.VOB', {
      folder: 'Tram (1970)',
    });
    assert.deepEqual(matchedIds([theirFilm('/data/Tram (1970)')], [disc]), [
      disc.id,
    ]);
  });
});

describe("a film with no year, in a source that starts above the other server's", () => {
  const heat = ourFilm('Films/Heat.mkv');
  const tram = ourFilm('Films/Tram (1970)/Tram.mkv');
  const theirTram = theirFilm('/data/Tram (1970)/Tram.mkv');

  it('matches where another film shows that the two folders are one', () => {
    const theirs = [theirFilm('/data/Heat.mkv'), theirTram];
    assert.deepEqual(reasons(theirs, [heat, tram]), []);
  });

  it('does not match its namesake in another folder', () => {
    const theirs = [theirFilm('/other/Heat.mkv'), theirTram];
    assert.deepEqual(reasons(theirs, [heat, tram]), ['noFile']);
  });
});

describe("a camcorder's clips", () => {
  it("match one by one, though their folders are named like a disc's", () => {
    const paths = ['00001', '00002'].map(
      name => `Trip/AVCHD/BDMV/STREAM/${name}.MTS`,
    );
    const ours = paths.map(path => ourFilm(path, { kind: 'homevideo' }));
    const theirs = paths.map(path => theirFilm(`/data/${path}`));
    assert.deepEqual(matchedIds(theirs, ours), paths);
  });

  it("do not match those from another trip's card", () => {
    const clip = 'AVCHD/BDMV/STREAM/00001.MTS';
    const ours = [ourFilm(`Rome/${clip}`, { kind: 'homevideo' })];
    assert.deepEqual(matchedIds([theirFilm(`/data/Oslo/${clip}`)], ours), []);
  });
});

describe('a film that was renamed', () => {
  const theirs = [
    theirFilm('/data/old.avi', { databaseIds: ['imdb-tt01', 'tmdb-7'] }),
  ];

  it('matches by the id in its name', () => {
    const film = ourFilm('Tram (1970) {tmdb-7}.mkv');
    assert.deepEqual(matchedIds(theirs, [film]), [film.id]);
  });

  it('matches by the id in its NFO file', () => {
    const film = ourFilm('Tram.mkv', { nfoIds: ['imdb-tt01'] });
    assert.deepEqual(matchedIds(theirs, [film]), [film.id]);
  });

  it('does not match where another of its ids differs', () => {
    const film = ourFilm('Tram {tmdb-7} {imdb-tt02}.mkv');
    assert.deepEqual(reasons(theirs, [film]), ['noFile']);
  });

  it("does not take the id of another film's folder", () => {
    const guest = ourFilm('Tram {tmdb-7}/Orchard (2002).mkv', {
      matchKey: 'orchard|2002',
    });
    assert.deepEqual(reasons(theirs, [guest]), ['noFile']);
  });
});

describe('an episode', () => {
  const tides = ourSeries('Tides');
  const first = ourEpisode(tides, 'Tides/Season 1/S01E01.mkv');
  const theirTides = theirSeries('Tides', { databaseIds: ['tvdb-5'] });

  it('matches along with its series', () => {
    const theirs = [theirTides, theirEpisode(theirTides, `/tv/${first.id}`)];
    assert.deepEqual(matchedIds(theirs, [tides, first]), [tides.id, first.id]);
  });

  it('does not match the first episode of another series', () => {
    const moss = theirSeries('Moss');
    const theirs = [moss, theirEpisode(moss, '/tv/Moss/Season 1/S01E01.mkv')];
    assert.deepEqual(matchedIds(theirs, [tides, first]), []);
  });

  it("does not match another series' whose path happens to spell its title", () => {
    const sea = ourSeries('Sea');
    const ours = [sea, ourEpisode(sea, 'Sea/Season 1/S01E01.mkv')];
    const theirs = [theirTides, theirEpisode(theirTides, `/tv/${first.id}`)];
    assert.deepEqual(matchedIds(theirs, ours), []);
  });

  it("does not match another series' where the source is one series' folder", () => {
    const whole = ourSeries('', { id: 'whole', namedTitle: 'Unknown Series' });
    const ours = [whole, ourEpisode(whole, 'Season 1/S01E01.mkv')];
    const theirs = [theirTides, theirEpisode(theirTides, `/tv/${first.id}`)];
    assert.deepEqual(matchedIds(theirs, ours), []);
  });

  it('matches by its numbers once its file has been replaced', () => {
    const second = ourEpisode(tides, 'Tides/Season 1/S01E02 1080p.mkv', 2);
    const theirs = [
      theirTides,
      theirEpisode(theirTides, `/tv/${first.id}`),
      theirEpisode(theirTides, '/tv/Tides/Season 1/S01E02 720p.mkv', 2),
    ];
    assert.deepEqual(reasons(theirs, [tides, first, second]), []);
  });

  it('does not match by numbers in a series that they number differently', () => {
    const second = ourEpisode(tides, 'Tides/Season 1/S01E02 1080p.mkv', 2);
    const theirs = [
      theirTides,
      theirEpisode(theirTides, `/tv/${first.id}`, 9),
      theirEpisode(theirTides, '/tv/Tides/Season 1/other.mkv', 2),
    ];
    assert.deepEqual(reasons(theirs, [tides, first, second]), ['noFile']);
  });

  it("matches by its series' id where every path has changed", () => {
    const renamed = ourSeries('Tides {tvdb-5}', { matchKey: 'tides|tvdb-5' });
    const episode = ourEpisode(renamed, 'Tides {tvdb-5}/Tides - 1x01.mkv');
    const theirs = [theirTides, theirEpisode(theirTides, `/tv/${first.id}`)];
    assert.deepEqual(matchedIds(theirs, [renamed, episode]), [
      renamed.id,
      episode.id,
    ]);
  });
});

describe('a track', () => {
  const album = ourSeries('Wren/Greatest Hits', { kind: 'album' });
  const track = ourFilm('Wren/Greatest Hits/01 Intro.mp3', {
    kind: 'track',
    artist: 'Wren',
    parent: album,
  });
  const theirTrack = path => ({ ...theirFilm(path), kind: 'track' });

  it('matches by its artist, album and file', () => {
    assert.deepEqual(
      matchedIds([theirTrack(`/audio/${track.id}`)], [album, track]),
      [track.id],
    );
  });

  it('does not match the same song on another album', () => {
    const song = { ...track, paths: ['Wren/Greatest Hits/Wren - Ebb.mp3'] };
    const live = theirTrack('/audio/Wren/Live/Wren - Ebb.mp3');
    assert.deepEqual(reasons([live], [album, song]), ['noFile']);
  });

  it("does not match its namesake on another artist's album", () => {
    const other = theirTrack('/audio/Finch/Greatest Hits/01 Intro.mp3');
    assert.deepEqual(reasons([other], [album, track]), ['noFile']);
  });
});
