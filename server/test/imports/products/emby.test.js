import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANA, BEN, EMBY } from '../support/readJellyfinAndEmby';
import { FILM } from '../support/readPlex';

const { read, readItem } = EMBY;

const WITH_PLAYLIST = {
  items: [FILM],
  playlists: [
    { key: '1', accountId: BEN.id, name: 'Friday', itemKeys: [FILM.key] },
  ],
};

test('a locked sort title is brought, even if it is the end of the title', () => {
  const { details } = readItem({
    ...FILM,
    title: "Ida Voss's Harbour",
    sortAs: 'Harbour',
    columns: { LockedFields: 'Name|SortName' },
  });
  assert.equal(details.sortAs, 'Harbour');
});

test('both versions of a film have its watched mark', () => {
  const { viewings } = read({
    items: [{ ...FILM, paths: ['/films/Harbour.mkv', '/4k/Harbour.mkv'] }],
    viewings: [{ accountId: ANA.id, itemKey: FILM.key, isWatched: true }],
  });
  assert.deepEqual(
    viewings.map(viewing => viewing.isWatched),
    [true, true],
  );
});

test('what was taken out of Continue watching does not come back', () => {
  const { viewings } = read(
    {
      items: [FILM],
      viewings: [{ accountId: ANA.id, itemKey: FILM.key, positionSec: 60 }],
    },
    'update UserDatas set HideFromResume = 1',
  );
  assert.deepEqual(viewings, []);
});

test('a collection that lists its members is read too', () => {
  const { items } = read(
    { items: [{ ...FILM, collections: ['The Coast'] }] },
    `insert into ListItems select LinkedId, ItemId, 0 from ItemLinks2;
    delete from ItemLinks2`,
  );
  assert.equal(items[0].details.collection, 'The Coast');
});

test('a shared playlist goes to its owner alone', () => {
  const { playlists } = read(
    WITH_PLAYLIST,
    `insert into UserItemShares select ${ANA.id}, ItemId, 100 from UserItemShares`,
  );
  assert.deepEqual(
    playlists.map(({ account }) => account),
    ['Ben'],
  );
});

test("a deleted account's private playlist goes to nobody", () => {
  assert.deepEqual(
    read(WITH_PLAYLIST, 'delete from UserItemShares').playlists,
    [],
  );
});

test('a library from Emby 3 is called too old', () => {
  assert.throws(
    () => read({}, 'alter table MediaItems rename to TypedBaseItems'),
    /Emby 3 or from Jellyfin before 10\.6, which are too old/,
  );
});

test('a version with another layout is refused, with what is missing', () => {
  assert.throws(
    () => read({}, 'alter table ItemLinks2 rename to ItemLinks3'),
    /version of Emby is newer or older.*no such table: ItemLinks2/,
  );
});
