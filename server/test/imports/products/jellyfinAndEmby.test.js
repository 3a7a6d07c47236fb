import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ANA, BEN, LAYOUTS } from '../support/readJellyfinAndEmby';
import {
  ALBUM,
  ARTIST,
  EPISODE,
  FILM,
  SERIES,
  TRACK,
} from '../support/readPlex';

const MAY = Date.UTC(2021, 4, 3, 20, 15);
const OTHER_FILM = {
  key: 'other',
  kind: 'movie',
  paths: ['/films/Lantern (1999).mkv'],
  title: 'Lantern',
};

const titlesIn = ({ items }) => items.map(item => item.details.title);

for (const { name, read, readItem } of LAYOUTS) {
  describe(`the items of ${name}`, () => {
    test('a film brings its details', () => {
      const details = {
        title: 'Harbour',
        originalTitle: 'Hamnen',
        sortAs: 'Coast 1',
        year: 2001,
        description: 'A pilot comes home.',
        genres: ['Drama', 'Comedy'],
        studios: ['Tern Films', 'North Light'],
        collections: ['The Coast'],
        ageRating: 'FSK-12',
        score: 7.4,
        databaseIds: ['imdb-tt9900001', 'tmdb-990001'],
      };
      assert.deepEqual(readItem({ ...FILM, ...details }).details, {
        ...details,
        minAge: 12,
        collection: 'The Coast',
      });
    });

    test('a film keeps the day that it was added', () => {
      assert.equal(readItem({ ...FILM, addedAt: MAY }).addedAt, MAY);
    });

    test('a sort title that nobody set is not brought', () => {
      const { details } = readItem({ ...FILM, title: 'The Harbour' });
      assert.deepEqual(details, { title: 'The Harbour' });
    });

    test("a description's HTML is not shown", () => {
      const { details } = readItem({
        ...FILM,
        description: '<i>Fog.</i><br>Rain.',
      });
      assert.equal(details.description, 'Fog.\nRain.');
    });

    test('the cast comes in order with its characters, and the crew without its jobs', () => {
      const people = [
        { name: 'Zoe Marsh', role: 'actor', character: 'Pilot' },
        { name: 'Al Reed', role: 'guestStar', character: 'Cook' },
        { name: 'Zoe Marsh', role: 'director', character: 'Director' },
        { name: 'Ida Voss', role: 'writer', character: 'Screenplay' },
        { name: 'Max Orr', role: 'producer' },
        { name: 'Lia Dunn', role: 'composer' },
      ];
      assert.deepEqual(readItem({ ...FILM, people }).details.people, [
        { name: 'Zoe Marsh', role: 'actor', character: 'Pilot' },
        { name: 'Al Reed', role: 'actor', character: 'Cook' },
        { name: 'Zoe Marsh', role: 'director' },
        { name: 'Ida Voss', role: 'writer' },
        { name: 'Max Orr', role: 'producer' },
        { name: 'Lia Dunn', role: 'composer' },
      ]);
    });

    test('a casting director is not named as the director', () => {
      const people = [
        { name: 'Max Orr', role: 'director', character: 'Casting Director' },
        { name: 'Ida Voss', role: 'director' },
      ];
      assert.deepEqual(readItem({ ...FILM, people }).details.people, [
        people[1],
      ]);
    });

    test('an episode has its series and its numbers', () => {
      const { parent, season, episode } = readItem(SERIES, EPISODE);
      assert.deepEqual([parent, season, episode], ['Tides', 2, 3]);
    });

    test('a track is on its album', () => {
      assert.equal(readItem(ARTIST, ALBUM, TRACK).parent, 'Salt');
    });

    test('home videos and music videos are matched as films are', () => {
      const { items } = read({
        items: [
          { ...FILM, kind: 'homeVideo' },
          { ...OTHER_FILM, kind: 'musicVideo' },
        ],
      });
      assert.deepEqual(
        items.map(item => item.kind),
        ['movie', 'movie'],
      );
    });

    test('a missing episode is left out', () => {
      const items = [SERIES, { ...EPISODE, paths: [] }];
      assert.deepEqual(titlesIn(read({ items })), ['Tides']);
    });

    test('an extra is not taken for a film', () => {
      const items = [
        FILM,
        { ...OTHER_FILM, kind: 'homeVideo', columns: { ExtraType: 3 } },
      ];
      assert.deepEqual(titlesIn(read({ items })), ['Harbour']);
    });

    test("a parent's own rating wins over the official one", () => {
      const { details } = readItem({
        ...FILM,
        ageRating: 'G',
        columns: { CustomRating: 'R' },
      });
      assert.equal(details.minAge, 17);
    });

    test('a rating that was set on a folder covers the episodes inside it', () => {
      const { details } = readItem(
        { key: 'late', kind: 'folder', columns: { CustomRating: 'XXX' } },
        { ...SERIES, parentKey: 'late' },
        { ...EPISODE, ageRating: 'TV-G' },
      );
      assert.equal(details.minAge, 18);
    });
  });

  describe(`the history and playlists of ${name}`, () => {
    test('each account has its own watched marks and resume points', () => {
      const { viewings } = read({
        items: [FILM],
        viewings: [
          {
            accountId: ANA.id,
            itemKey: FILM.key,
            isWatched: true,
            playedAt: MAY,
          },
          {
            accountId: BEN.id,
            itemKey: FILM.key,
            positionSec: 90.5,
            playedAt: MAY,
          },
        ],
      });
      const common = { title: 'Harbour', isFavorite: false, playedAt: MAY };
      assert.deepEqual(viewings, [
        { ...common, account: 'Ana', isWatched: true, positionSec: 0 },
        { ...common, account: 'Ben', isWatched: false, positionSec: 90.5 },
      ]);
    });

    test('a series, an album and an artist can be favorites', () => {
      const items = [SERIES, ARTIST, ALBUM];
      const { viewings } = read({
        items,
        viewings: items.map(({ key }) => ({
          accountId: ANA.id,
          itemKey: key,
          isFavorite: true,
        })),
      });
      const favorites = viewings.filter(viewing => viewing.isFavorite);
      assert.deepEqual(favorites.map(({ title }) => title).sort(), [
        'Salt',
        'The Gulls',
        'Tides',
      ]);
    });

    test('a playlist goes to its owner, in its order', () => {
      const { playlists } = read({
        items: [FILM, OTHER_FILM],
        playlists: [
          {
            key: '1',
            accountId: BEN.id,
            name: 'Friday',
            itemKeys: ['other', 'gone', 'film', 'other'],
          },
        ],
      });
      assert.deepEqual(playlists, [
        {
          account: 'Ben',
          name: 'Friday',
          titles: ['Lantern', 'Harbour', 'Lantern'],
        },
      ]);
    });

    test('a playlist with no owner goes to everyone', () => {
      const { playlists } = read({
        items: [FILM],
        playlists: [{ key: '1', name: 'Friday', itemKeys: ['film'] }],
      });
      assert.deepEqual(
        playlists.map(({ account }) => account),
        ['Ana', 'Ben'],
      );
    });

    test("an album's own list of tracks does not become a playlist", () => {
      const { playlists } = read({
        items: [ARTIST, ALBUM, TRACK],
        playlists: [{ key: '1', name: 'Salt', itemKeys: ['track'] }],
      });
      assert.deepEqual(playlists, []);
    });
  });
}
