import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { plex } from '../../../src/imports/products/plex/plex';
import { TAG } from '../support/plexSchema';
import {
  ALBUM,
  ARTIST,
  EPISODE,
  FILM,
  plexFolderWith,
  readPlex,
  SERIES,
  TRACK,
} from '../support/readPlex';
import { plexDatabaseIn } from '../support/writePlex';

const itemsOf = (items, changes) =>
  readPlex(plexFolderWith({ items }, changes)).items;

const lastOf = (items, changes) => itemsOf(items, changes).at(-1);

describe("Plex's items", () => {
  it('bring all that is said of a film', () => {
    const said = {
      title: 'The Harbour',
      sortAs: 'Harbour 1',
      originalTitle: 'Le Port',
      year: 2001,
      description: 'A pilot comes home.',
      genres: ['Drama', 'Adventure'],
      studios: ['Lantern Films', 'Quay Pictures'],
      collections: ['Sea Stories'],
      ageRating: 'PG-13',
      score: 7.4,
      databaseIds: ['imdb-tt0000417', 'tmdb-775'],
    };

    assert.deepEqual(lastOf([{ ...FILM, ...said }]).details, {
      ...said,
      minAge: 13,
      collection: 'Sea Stories',
    });
  });

  it('list the cast in billing order, and then the crew', () => {
    const ida = { name: 'Ida Moss', role: 'actor', character: 'Pilot' };
    const tom = { name: 'Tom Reed', role: 'actor', character: 'Mate' };
    const director = { name: 'Una Vale', role: 'director' };
    const people = [{ ...director, character: 'Director' }, tom, ida];

    const film = lastOf(
      [{ ...FILM, people }],
      'update taggings set "index" = 9 - "index"',
    );

    assert.deepEqual(film.details.people, [ida, tom, director]);
  });

  it("take a legacy agent's one score", () => {
    assert.equal(
      lastOf([FILM], 'update metadata_items set rating = 6.5').details.score,
      6.5,
    );
  });

  it('put an episode in its series, with its numbers', () => {
    const [series, { parentKey, season, episode }] = itemsOf([SERIES, EPISODE]);

    assert.deepEqual([parentKey, season, episode], [series.key, 2, 3]);
  });

  it('give no number to an episode that is known by its date', () => {
    assert.equal(lastOf([SERIES, { ...EPISODE, episode: -1 }]).episode, null);
  });

  it("count a series' network among its studios", () => {
    const series = lastOf(
      [{ ...SERIES, studios: ['Lantern Films', 'Channel Nine'] }],
      `update tags set tag_type = ${TAG.network} where tag = 'Channel Nine'`,
    );

    assert.deepEqual(series.details.studios, ['Lantern Films', 'Channel Nine']);
  });

  it('put a track in its album', () => {
    const [, album, track] = itemsOf([ARTIST, ALBUM, TRACK]);

    assert.equal(track.parentKey, album.key);
  });

  it("bring an album's moods, and its styles after its genres", () => {
    const { details } = lastOf(
      [ARTIST, { ...ALBUM, genres: ['Shanty', 'Folk'], moods: ['Wistful'] }],
      `update tags set tag_type = ${TAG.style} where tag = 'Shanty'`,
    );

    assert.deepEqual(
      [details.genres, details.moods],
      [['Folk', 'Shanty'], ['Wistful']],
    );
  });

  it("don't take a track's own artist for its original title", () => {
    const track = lastOf([
      ARTIST,
      ALBUM,
      { ...TRACK, originalTitle: 'Ida Moss' },
    ]);

    assert.equal(track.details.originalTitle, undefined);
  });

  it('leave out extras and trailers', () => {
    assert.deepEqual(itemsOf([{ ...FILM, kind: 'extra' }]), []);
  });

  it('leave out what is in the trash', () => {
    assert.deepEqual(
      itemsOf([FILM], 'update metadata_items set deleted_at = 1'),
      [],
    );
  });
});

describe("the files of Plex's film", () => {
  const paths = ['/films/one.mkv', '/films/two.mkv'];
  const pathsAfter = changes => lastOf([{ ...FILM, paths }], changes).paths;

  it('are those of all its versions', () => {
    assert.deepEqual(pathsAfter(), paths);
  });

  it('are all the parts of a version', () => {
    assert.deepEqual(
      pathsAfter('update media_parts set media_item_id = 1'),
      paths,
    );
  });

  for (const [what, change] of Object.entries({
    'an optimized version': 'media_items set proxy_type = 42',
    'a version in the trash': 'media_items set deleted_at = 1',
    'a part in the trash': 'media_parts set deleted_at = 1',
  })) {
    it(`leave out ${what}`, () => {
      assert.deepEqual(pathsAfter(`update ${change} where id = 2`), [paths[0]]);
    });
  }
});

describe('the year of a video that Plex could not identify', () => {
  const yearIfDated = date =>
    lastOf(
      [{ ...FILM, year: 2019 }],
      `update metadata_items set guid = 'com.plexapp.agents.none://7?lang=xn',
        originally_available_at = '${date}'`,
    ).details.year;

  it('is left out where it is the time of the file', () => {
    assert.equal(yearIfDated('2019-11-09 18:28:44'), undefined);
  });

  it('is brought where somebody typed a date', () => {
    assert.equal(yearIfDated('2019-11-09 00:00:00'), 2019);
  });
});

describe("a legacy agent's guid", () => {
  for (const [guid, id] of [
    ['imdb://tt0000417', 'imdb-tt0000417'],
    ['xbmcnfo://tt0000417', 'imdb-tt0000417'],
    ['themoviedb://775', 'tmdb-775'],
    ['thetvdb://70327', 'tvdb-70327'],
    ['hama://anidb-4691', 'anidb-4691'],
    ['hama://tvdb3-70327', 'tvdb-70327'],
    ['thetvdb://70327/2/3'],
    ['xbmcnfo://123456'],
    ['none://122'],
  ]) {
    it(`${guid} gives ${id ?? 'no id'}`, () => {
      const { details } = lastOf(
        [FILM],
        `update metadata_items set guid = 'com.plexapp.agents.${guid}?lang=en'`,
      );

      assert.deepEqual(details.databaseIds, id && [id]);
    });
  }
});

describe("Plex's age rating", () => {
  for (const [ageRating, minAge] of [
    ['gb/15', 15],
    ['ca/R', 18],
    ['es/A', 0],
    ['pt/M/12', 12],
    ['U/A', 12],
    ['TV-MA', 17],
    ['Rx - Hentai', 18],
    ['N/A'],
    ['Not Rated'],
  ]) {
    it(`"${ageRating}" is for ${minAge ?? 'no known age'}`, () => {
      assert.equal(lastOf([{ ...FILM, ageRating }]).details.minAge, minAge);
    });
  }

  const episodeAge = ({ own, season }) =>
    lastOf(
      [SERIES, { ...EPISODE, ageRating: own }],
      `update metadata_items set content_rating = '${season}' where metadata_type = 3`,
    ).details.minAge;

  it('of a season goes to an episode with a laxer one', () => {
    assert.equal(episodeAge({ own: 'TV-G', season: 'gb/15' }), 15);
  });

  it('of a season leaves a stricter episode as it is', () => {
    assert.equal(episodeAge({ own: 'TV-MA', season: 'gb/15' }), 17);
  });

  it('is for adults where a film is marked so', () => {
    assert.equal(
      lastOf([FILM], 'update metadata_items set is_adult = 1').details.minAge,
      18,
    );
  });
});

describe("Plex's database", () => {
  const ADDED_AT = new Date(2016, 2, 5, 20, 30, 15).getTime();

  it('has its dates as seconds', () => {
    assert.equal(lastOf([{ ...FILM, addedAt: ADDED_AT }]).addedAt, ADDED_AT);
  });

  it("may have its dates as text, on the household's clock", () => {
    const film = lastOf(
      [FILM],
      `update metadata_items set added_at = '2016-03-05 20:30:15'`,
    );

    assert.equal(film.addedAt, ADDED_AT);
  });

  it('may have a date far in the future, which is left out', () => {
    assert.equal(lastOf([{ ...FILM, addedAt: ADDED_AT * 1000 }]).addedAt, null);
  });

  it('is read without the columns of later versions', () => {
    const film = lastOf(
      [FILM],
      `alter table metadata_items drop column audience_rating;
      alter table metadata_items drop column user_clear_logo_url;
      alter table metadata_items drop column is_adult;
      alter table metadata_item_settings drop column last_rated_at`,
    );

    assert.equal(film.details.title, 'Harbour');
  });

  it('is read with the new columns of a version to come', () => {
    const film = lastOf(
      [FILM],
      `alter table metadata_items add column file;
      alter table taggings add column tag_type`,
    );

    assert.equal(film.details.title, 'Harbour');
  });

  it('is refused, and not read without its ratings, if their column has moved', () => {
    assert.throws(
      () =>
        itemsOf(
          [FILM],
          'alter table metadata_items rename content_rating to certificate',
        ),
      /version of Plex is newer or older.*content_rating/,
    );
  });

  it('is refused if it is too old to have playlists', () => {
    assert.throws(
      () => itemsOf([FILM], 'drop table play_queue_generators'),
      /version of Plex is newer or older.*play_queue_generators/,
    );
  });

  for (const [what, damage] of Object.entries({
    'cut short': file => fs.truncateSync(file, 6000),
    empty: file => fs.truncateSync(file),
    overwritten: file => fs.writeFileSync(file, 'x'.repeat(5000)),
  })) {
    it(`is called damaged if it is ${what}`, () => {
      const folder = plexFolderWith({ items: [FILM] });
      damage(plexDatabaseIn(folder));

      assert.throws(() => readPlex(folder), /database is damaged/);
    });
  }
});

describe("Plex's usual places", () => {
  const placesOn = (platform, env = {}) =>
    plex.usualPlaces({ platform, home: '/home/ada', env });
  const plexIn = folder => path.join(folder, 'Plex Media Server');

  it("have the package's folder first on Linux", () => {
    assert.equal(
      placesOn('linux')[0],
      plexIn('/var/lib/plexmediaserver/Library/Application Support'),
    );
  });

  it("are in the user's Library on macOS", () => {
    assert.deepEqual(placesOn('darwin'), [
      plexIn('/home/ada/Library/Application Support'),
    ]);
  });

  it("are in the user's local application data on Windows", () => {
    assert.deepEqual(placesOn('win32', { LOCALAPPDATA: 'D:/Local' }), [
      plexIn('D:/Local'),
    ]);
  });

  it("begin with the one that Plex's environment variable names", () => {
    const env = { PLEX_MEDIA_SERVER_APPLICATION_SUPPORT_DIR: '/fast' };

    assert.equal(placesOn('linux', env)[0], plexIn('/fast'));
  });
});
