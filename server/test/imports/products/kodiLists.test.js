import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import escape from 'lodash/escape';
import { rowAt } from '../../../src/imports/products/kodi/addresses';
import { ADA, by, MIA } from '../support/kodi/household';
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
