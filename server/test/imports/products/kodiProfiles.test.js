import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import escape from 'lodash/escape';
import { rowAt } from '../../../src/imports/products/kodi/addresses';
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

// Kodi's times are local, which only shows in a zone other than UTC.
process.env.TZ = 'America/Denver';

const ADA = { id: '0', name: 'Ada' };
const MIA = { id: '3', name: 'Mia & Zoë' };
const EVENING = Date.parse('2019-03-09T21:00:00-07:00');

const by = ({ id }, { key }, fields) => ({
  accountId: id,
  itemKey: key,
  ...fields,
});

const whoWatchedWhat = ({ viewings, titleOf }) =>
  viewings.map(({ accountId, itemKey }) => [accountId, titleOf(itemKey)]);

describe("Kodi's profiles", () => {
  it('become accounts', () => {
    assert.deepEqual(readKodi({ accounts: [ADA, MIA] }).accounts, [ADA, MIA]);
  });

  it('each have their own history where they have their own databases', () => {
    const library = readKodi({
      accounts: [ADA, MIA],
      items: [FILM, SONG],
      viewings: [
        by(ADA, FILM, { isWatched: true }),
        by(MIA, SONG, { isWatched: true }),
      ],
    });
    assert.deepEqual(whoWatchedWhat(library), [
      [ADA.id, 'Tram'],
      [MIA.id, 'Été'],
    ]);
  });

  it("have the master's history where they share its databases", () => {
    const library = readKodi({
      accounts: [ADA, { ...MIA, sharesDatabases: true }],
      items: [FILM],
      viewings: [by(ADA, FILM, { isWatched: true })],
    });
    assert.deepEqual(whoWatchedWhat(library), [
      [ADA.id, 'Tram'],
      [MIA.id, 'Tram'],
    ]);
  });

  it('are found in folders that Windows named', () => {
    const { viewings } = new KodiFolder({
      accounts: [ADA, MIA],
      items: [FILM],
      viewings: [by(MIA, FILM, { isWatched: true })],
    })
      .write(
        'profiles.xml',
        '<profiles><profile><id>3</id><directory>profiles\\3\\</directory></profile></profiles>',
      )
      .read();
    assert.deepEqual(
      viewings.map(viewing => viewing.accountId),
      [MIA.id],
    );
  });

  it('are not looked for outside the folder', () => {
    const { accounts } = new KodiFolder()
      .write(
        'profiles.xml',
        '<profiles><profile><name>Eve</name><directory>../other/</directory></profile></profiles>',
      )
      .read();
    assert.deepEqual(accounts, [{ id: '0', name: 'Master user' }]);
  });

  it('list what is in two of their libraries once', () => {
    const items = [FILM, SERIES, EPISODE, ARTIST, ALBUM, SONG];
    const library = readKodi({ accounts: [ADA, MIA], items });
    assert.deepEqual(
      library.items.map(item => item.kind),
      items.map(item => item.kind),
    );
  });

  it('bring the cast of a film that the master does not have', () => {
    const people = [{ name: 'Ida Moss', role: 'actor', character: 'Pilot' }];
    const { items } = new KodiFolder({
      accounts: [ADA, MIA],
      items: [{ ...FILM, people }],
    })
      .change('MyVideos131', 'delete from movie')
      .read();
    assert.deepEqual(items[0].details.people, people);
  });

  it('give a film the strictest rating that any of them has', () => {
    const { items } = new KodiFolder({
      accounts: [ADA, MIA],
      items: [{ ...FILM, ageRating: 'Rated R' }],
    })
      .change('MyVideos131', "update movie set c12 = 'Rated PG'")
      .read();
    assert.equal(items[0].details.minAge, 17);
  });
});

describe("Kodi's history", () => {
  it("is dated by the household's clock", () => {
    const { items, viewings } = new KodiFolder({ items: [FILM] })
      .change(
        'MyVideos131',
        `update files set playCount = 2, lastPlayed = '2019-03-09 21:00:00',
          dateAdded = '2019-03-09 21:00:00'`,
      )
      .read();
    assert.deepEqual(
      [items[0].addedAt, viewings[0].playedAt],
      [EVENING, EVENING],
    );
  });

  for (const release of [18, 19]) {
    it(`has the time that a song played in Kodi ${release}`, () => {
      const { viewings } = readKodi({
        release,
        items: [SONG],
        viewings: [by(ADA, SONG, { isWatched: true, playedAt: EVENING })],
      });
      assert.equal(viewings[0].playedAt, EVENING);
    });
  }

  it('has the resume point, and not a bookmark that the viewer set', () => {
    const { viewings } = new KodiFolder({
      items: [FILM],
      viewings: [by(ADA, FILM, { positionSec: 600.5 })],
    })
      .change('MyVideos131', 'insert into bookmark values (1, 30, 0)')
      .read();
    assert.deepEqual(
      viewings.map(each => [each.isWatched, each.positionSec]),
      [[false, 600.5]],
    );
  });

  it('marks each episode of a file that holds two', () => {
    const second = { ...EPISODE, key: 'ebb', episode: 3, title: 'Ebb' };
    const library = readKodi({
      items: [SERIES, EPISODE, second],
      viewings: [by(ADA, EPISODE, { isWatched: true })],
    });
    assert.deepEqual(whoWatchedWhat(library), [
      [ADA.id, 'Silt'],
      [ADA.id, 'Ebb'],
    ]);
  });

  it('marks a film whose other version was watched', () => {
    const film = { ...FILM, paths: ['/films/Tram.mkv', '/films/Uncut.mkv'] };
    const library = readKodi({
      items: [film],
      viewings: [by(ADA, film, { isWatched: true })],
    });
    assert.deepEqual(whoWatchedWhat(library), [[ADA.id, 'Tram']]);
  });

  function pathsWatchedAfterPlaying(address) {
    const loose = { key: 'loose', kind: 'looseFile', paths: [address] };
    const { items, viewings } = readKodi({
      items: [FILM, loose],
      viewings: [by(ADA, loose, { isWatched: true })],
    });
    return viewings.flatMap(
      ({ itemKey }) => items.find(item => item.key === itemKey).paths,
    );
  }

  it('includes a video that is in no library', () => {
    assert.deepEqual(pathsWatchedAfterPlaying('/home/Carols.avi'), [
      '/home/Carols.avi',
    ]);
  });

  it("leaves out an earlier copy of a library's film", () => {
    assert.deepEqual(
      pathsWatchedAfterPlaying('/downloads/Tram (1970).mkv'),
      [],
    );
  });

  it('leaves out a video on the web', () => {
    assert.deepEqual(
      pathsWatchedAfterPlaying('https://owl.invalid/trailer.mp4'),
      [],
    );
  });
});

describe("Kodi's favorites", () => {
  const ITEMS = [FILM, SERIES, EPISODE, ARTIST, ALBUM, SONG];

  function favoritesFrom(commands, items = ITEMS) {
    const elements = commands.map(
      command => `<favourite name="A > B">${escape(command)}</favourite>`,
    );
    const { viewings, titleOf } = new KodiFolder({ items })
      .write('favourites.xml', `<favourites>${elements.join('')}</favourites>`)
      .read();
    return viewings.map(({ itemKey }) => titleOf(itemKey));
  }

  it('come for every kind of item', () => {
    const { viewings, titleOf } = readKodi({
      items: ITEMS,
      viewings: ITEMS.map(item => by(ADA, item, { isFavorite: true })),
    });
    assert.deepEqual(
      viewings.map(each => [titleOf(each.itemKey), each.isFavorite]),
      ITEMS.map(item => [item.title, true]),
    );
  });

  it('are read with the backslashes and commas of a Windows path', () => {
    const film = { ...FILM, paths: ['D:\\Films\\Tram, The (1970).mkv'] };
    const command = String.raw`PlayMedia("D:\\Films\\Tram, The (1970).mkv",playlist_type_hint=1)`;
    assert.deepEqual(favoritesFrom([command], [film]), ['Tram']);
  });

  it("take a series' folder for the series", () => {
    assert.deepEqual(
      favoritesFrom(['ActivateWindow(Videos,/tv/lock/,return)']),
      ['Lock'],
    );
  });

  it('leave out add-ons, menus and whatever has left the library', () => {
    const commands = [
      'RunAddon("plugin.video.owl")',
      'PlayMedia("plugin://plugin.video.owl/?file=Tram.mkv")',
      'ActivateWindow(10025,"/films/",return)',
      'ActivateWindow(10025,"videodb://tvshows/titles/99/",return)',
    ];
    assert.deepEqual(favoritesFrom(commands), []);
  });

  const PAGES = {
    'videodb://inprogresstvshows/7/': 'tvshow/7',
    'videodb://tvshows/genres/2/7/?genreid=2': 'tvshow/7',
    'videodb://tvshows/titles/7/2/?tvshowid=7': 'tvshow/7',
    'videodb://tvshows/genres/2/': undefined,
    'videodb://movies/sets/2/7': 'movie/7',
    'videodb://movies/sets/2/': undefined,
    'musicdb://genres/1/7/?albumartistsonly=false&genreid=1': 'artist/7',
    'musicdb://artists/2/7/?artistid=2': 'album/7',
    'musicdb://genres/1/2/7/': 'album/7',
    'musicdb://years/2003/7/': 'album/7',
    'musicdb://top100/albums/7/': 'album/7',
    'musicdb://years/2003/': undefined,
    'musicdb://albums/2/7.mp3?albumid=2': 'song/7',
  };
  for (const [address, row] of Object.entries(PAGES)) {
    it(`take ${address} for ${row ?? 'no item'}`, () => {
      assert.equal(rowAt(address), row);
    });
  }
});

describe("Kodi's playlists", () => {
  const titlesIn = ({ playlists, titleOf }) =>
    playlists.map(({ itemKeys }) => itemKeys.map(titleOf));

  const withList = content =>
    new KodiFolder({ items: [SONG] })
      .write('playlists/music/Beach.m3u', content)
      .read();

  it("come in their order, as their profile's", () => {
    const library = readKodi({
      accounts: [ADA, MIA],
      items: [FILM, SONG],
      playlists: [
        {
          accountId: MIA.id,
          name: 'Vol. 2',
          itemKeys: [SONG.key, FILM.key, SONG.key],
        },
      ],
    });
    const [{ accountId, name }] = library.playlists;
    assert.deepEqual(
      [accountId, name, ...titlesIn(library)],
      [MIA.id, 'Vol. 2', ['Été', 'Tram', 'Été']],
    );
  });

  it('are read in the Windows encoding that Kodi saves them in', () => {
    const text = `#EXTM3U\n#EXTINF:200,The Terns - Été\n${SONG.paths[0]}\n`;
    assert.deepEqual(titlesIn(withList(iconv.encode(text, 'cp1252'))), [
      ['Été'],
    ]);
  });

  it('may name a song as another player wrote it', () => {
    const lines = [
      '..\\The Terns\\Shore\\01 été.mp3',
      '"M:\\The Terns\\Shore\\01 Été.mp3"',
      'file:///home/ada/The%20Terns/Shore/01%20%C3%89t%C3%A9.mp3',
    ];
    assert.deepEqual(titlesIn(withList(lines.join('\r\n'))), [
      ['Été', 'Été', 'Été'],
    ]);
  });

  it('keep a song that is in no library', () => {
    const { items, playlists } = withList('/loose/Owls - Hoot.flac');
    const { kind, paths } = items.find(
      item => item.key === playlists[0].itemKeys[0],
    );
    assert.deepEqual([kind, paths], ['track', ['/loose/Owls - Hoot.flac']]);
  });
});
