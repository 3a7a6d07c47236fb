import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { findDataFolders } from '../../../src/imports/worker/findDataFolders';
import { hexIdOf } from '../support/jellyfinAndEmby';
import {
  ANA,
  BEN,
  JELLYFIN,
  OLD_JELLYFIN,
} from '../support/readJellyfinAndEmby';
import {
  ALBUM,
  ARTIST,
  EPISODE,
  FILM,
  SERIES,
  TRACK,
} from '../support/readPlex';

const SECOND_FILE = {
  key: 'second',
  kind: 'homeVideo',
  ownerKey: FILM.key,
  paths: ['/films/Harbour (2001) - 2.mkv'],
};

const byAna = ({ key }, viewing) => ({
  accountId: ANA.id,
  itemKey: key,
  ...viewing,
});

const titlesIn = ({ items }) => items.map(item => item.details.title);
const viewedIn = ({ viewings }) => viewings.map(viewing => viewing.title);

for (const { name, read, readItem } of [JELLYFIN, OLD_JELLYFIN]) {
  describe(name, () => {
    test("a film's further parts and versions are files of that film", () => {
      const { items } = read({ items: [FILM, SECOND_FILE] });
      assert.deepEqual(
        items.map(item => item.paths),
        [[...FILM.paths, ...SECOND_FILE.paths]],
      );
    });

    test("a place in a film's second part is not taken for one in its first", () => {
      const library = read({
        items: [FILM, SECOND_FILE],
        viewings: [byAna(SECOND_FILE, { positionSec: 60 })],
      });
      assert.deepEqual(viewedIn(library), []);
    });

    test('a film is watched if another version of it is', () => {
      const version = {
        ...SECOND_FILE,
        columns: { PrimaryVersionId: hexIdOf(FILM.key) },
      };
      const library = read({
        items: [FILM, version],
        viewings: [byAna(version, { isWatched: true })],
      });
      assert.deepEqual(viewedIn(library), ['Harbour']);
    });

    test('a film whose owner is an id of zeros is a film of its own', () => {
      const columns = { OwnerId: '00000000-0000-0000-0000-000000000000' };
      assert.deepEqual(titlesIn(read({ items: [{ ...FILM, columns }] })), [
        'Harbour',
      ]);
    });

    test("where a film's keys disagree, it is as Jellyfin shows it", () => {
      const library = read({
        items: [{ ...FILM, databaseIds: ['tmdb-990001'] }],
        viewings: [
          byAna(FILM, { isWatched: true, playedAt: Date.UTC(2020, 0) }),
          byAna(FILM, { isWatched: false, userDataKey: '990001' }),
        ],
      });
      assert.deepEqual(viewedIn(library), []);
    });

    test("an episode's watched mark outlives a replaced file", () => {
      const library = read({
        items: [{ ...SERIES, databaseIds: ['tvdb-880'] }, EPISODE],
        viewings: [
          byAna(EPISODE, { isWatched: true, userDataKey: '880002003' }),
        ],
      });
      assert.deepEqual(viewedIn(library), ['Low Water']);
    });

    test("a track in a disc's folder is on the album", () => {
      const disc = { key: 'disc', kind: 'folder', parentKey: ALBUM.key };
      assert.equal(
        readItem(ALBUM, disc, { ...TRACK, parentKey: 'disc' }).parent,
        'Salt',
      );
    });

    test('a folder of tracks from several albums is not one album', () => {
      const { items } = read({
        items: [
          ALBUM,
          { ...TRACK, columns: { Album: 'Salt' } },
          { ...TRACK, key: 'stray', columns: { Album: 'Sand' } },
        ],
      });
      const tracks = items.filter(item => item.kind === 'track');
      assert.deepEqual(
        tracks.map(track => track.parent),
        ['Salt', undefined],
      );
    });

    test('an artist that is there twice keeps both its story and its fans', () => {
      const { items, viewings } = read({
        items: [ARTIST, { ...ARTIST, key: 'again', description: 'A trio.' }],
        viewings: [byAna(ARTIST, { isFavorite: true })],
      });
      assert.deepEqual(
        items.map(item => item.details.description),
        ['A trio.'],
      );
      assert.deepEqual(viewedIn({ viewings }), ['The Gulls']);
    });

    test('two artists that only share a name stay apart', () => {
      const items = ['a', 'b'].map(key => ({
        ...ARTIST,
        key,
        databaseIds: [`musicbrainzartist-${key}`],
      }));
      assert.equal(read({ items }).items.length, 2);
    });

    test('a folder that lies in itself does not stop the import', () => {
      const loop = { key: 'loop', kind: 'folder', parentKey: 'loop' };
      assert.deepEqual(
        titlesIn(read({ items: [loop, { ...FILM, parentKey: 'loop' }] })),
        ['Harbour'],
      );
    });
  });
}

describe('playlists before Jellyfin 12', () => {
  const FRIDAY = {
    key: '1',
    accountId: BEN.id,
    name: 'Friday',
    itemKeys: [FILM.key],
  };
  const AS_READ = [{ account: 'Ben', name: 'Friday', titles: ['Harbour'] }];
  const readOld = changes =>
    OLD_JELLYFIN.read({ items: [FILM], playlists: [{ ...FRIDAY, ...changes }] })
      .playlists;

  test('one from 10.8 goes to whoever made it', () => {
    const Shares = [{ UserId: hexIdOf(BEN.id), CanEdit: true }];
    assert.deepEqual(readOld({ accountId: null, data: { Shares } }), AS_READ);
  });

  test('an entry may have a path that starts from the playlist', () => {
    const playlists = readOld({
      paths: ['/films/lists/Friday.m3u'],
      data: { LinkedChildren: [{ Path: '..\\Harbour (2001).mkv' }] },
    });
    assert.deepEqual(playlists, AS_READ);
  });

  test('one that is damaged is left out', () => {
    assert.deepEqual(readOld({ columns: { Data: '{"Owner' } }), []);
  });

  test('one from 10.11 is read, though there is no table of entries yet', () => {
    const links = JSON.stringify([{ ItemId: hexIdOf(FILM.key) }]);
    const { playlists } = JELLYFIN.read(
      { items: [FILM], playlists: [FRIDAY] },
      `drop table LinkedChildren;
      update BaseItems set Data = json_set(Data, '$.LinkedChildren', json('${links}'))`,
    );
    assert.deepEqual(playlists, AS_READ);
  });
});

describe('updates of Jellyfin', () => {
  function withOldLibrary(folder) {
    const old = OLD_JELLYFIN.folderWith({ items: [{ ...FILM, title: 'Old' }] });
    fs.copyFileSync(
      path.join(old, 'data/library.db'),
      path.join(folder, 'data/library.db'),
    );
    return folder;
  }

  test('an old library that was left behind is not read', () => {
    const folder = withOldLibrary(JELLYFIN.folderWith({ items: [FILM] }));
    assert.deepEqual(titlesIn(JELLYFIN.readFolder(folder)), ['Harbour']);
  });

  test('after an update that failed halfway, the old library is read', () => {
    const folder = withOldLibrary(
      JELLYFIN.folderWith(
        { items: [FILM] },
        'delete from __EFMigrationsHistory',
      ),
    );
    assert.deepEqual(titlesIn(JELLYFIN.readFolder(folder)), ['Old']);
  });

  test('accounts keep their ids, so a daily import carries on', () => {
    assert.deepEqual(
      JELLYFIN.read({}).accounts,
      OLD_JELLYFIN.read({}).accounts,
    );
  });

  test("a leftover users.db does not make the folder Emby's", () => {
    const folder = OLD_JELLYFIN.folderWith({});
    fs.writeFileSync(path.join(folder, 'data/users.db'), '');
    assert.deepEqual(findDataFolders(folder).places, [
      { product: 'jellyfin', path: folder },
    ]);
  });

  test('a folder that lacks its library.db says so', () => {
    const folder = OLD_JELLYFIN.folderWith({});
    fs.rmSync(path.join(folder, 'data/library.db'));
    assert.throws(
      () => JELLYFIN.readFolder(folder),
      /library\.db". It is no longer there/,
    );
  });

  test('a newer version that only adds to the layout is read', () => {
    const library = JELLYFIN.read(
      { items: [FILM] },
      `alter table BaseItems add column Scent text;
      insert into __EFMigrationsHistory values ('20400101000000_AddScent')`,
    );
    assert.deepEqual(titlesIn(library), ['Harbour']);
  });

  test('a newer version with another layout is refused, with what is missing', () => {
    assert.throws(
      () => JELLYFIN.read({}, 'alter table BaseItems rename to Works'),
      /version of Jellyfin is newer.*no such table: BaseItems/,
    );
  });
});
