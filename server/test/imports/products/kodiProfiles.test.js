import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  ADA,
  by,
  EVENING,
  MIA,
  whoWatchedWhat,
} from '../support/kodi/household';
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
