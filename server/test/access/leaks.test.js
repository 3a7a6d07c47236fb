import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import difference from 'lodash/difference';
import sql from 'sql-template-tag';
import { described, leaksIn } from './support/answers';
import {
  EVERYTHING,
  furnishedServer,
  keenViewer,
  marked,
  READS,
  server,
  setLimits,
  walk,
  WRITES,
} from './support/furnishedServer';
import {
  addTitlesToUntick,
  FOR_ADULTS,
  FOR_ALL,
  idsNamed,
  IN_OTHER_SOURCES,
  rowsOfProfile,
  UNTICKED,
  wordsAbout,
} from './support/household';
import { namesOf } from './support/routes';
import { callTo, send } from './support/walk';

furnishedServer();

describe("another profile's things", () => {
  const PRIVATE = 'Private';
  let sam;
  let reads;
  let changes;

  before(async () => {
    sam = await keenViewer([PRIVATE]);
    sam.things.words = ['Mine'];
    reads = await walk(server.owner, READS, sam.things);
    changes = await walk(server.owner, [...WRITES, 'DELETE'], sam.things);
  });

  test('are in no answer, not even to the owner', () => {
    assert.ok(sam.rows.playlists.length > 0 && sam.rows.history.length > 0);
    assert.deepEqual(
      leaksIn([...reads, ...changes], [PRIVATE, ...sam.ownIds], sam.things),
      [],
    );
  });

  test('leave no favorite or progress on the items that others see', () => {
    assert.ok(sam.rows.favorites.length > 0 && sam.rows.progress.length > 0);
    assert.deepEqual(
      leaksIn(
        reads,
        ['"isFavorite":true', '"isWatched":true', '"positionSec"'],
        sam.things,
      ),
      [],
    );
  });

  test('are changed by no route', async () => {
    assert.deepEqual(await rowsOfProfile(server, sam.phone), sam.rows);
  });
});

async function onlySharedSources() {
  const sources = await server.db.many(
    sql`select id from sources where name <> ${IN_OTHER_SOURCES}`,
  );
  return { sourceIds: sources.map(source => source.id) };
}

async function someTitlesUnticked() {
  const ids = await addTitlesToUntick(server);
  return { newPicks: ids.map(itemId => ({ itemId, isAllowed: false })) };
}

for (const [limit, mark, limitsOf] of [
  ['an age limit', FOR_ADULTS, () => ({ ageLimit: 7 })],
  ['chosen sources', IN_OTHER_SOURCES, onlySharedSources],
  ['unticked titles', UNTICKED, someTitlesUnticked],
]) {
  describe(`for a child who has used everything and is then given ${limit},`, () => {
    let child;
    let secrets;
    let earlier;
    let answers;

    before(async () => {
      const limits = await limitsOf();
      child = await keenViewer(wordsAbout(mark));
      secrets = [mark, ...(await idsNamed(server, mark))];
      earlier = await walk(child.phone, READS, child.things);
      await setLimits(child.phone, limits);
      answers = await walk(child.phone, EVERYTHING, child.things);
    });

    test("no answer holds a hidden thing's id, title, people or genre", () => {
      assert.deepEqual(leaksIn(answers, secrets, child.things), []);
    });

    test("a hidden thing's id gets the same status as one that never was", async () => {
      const unknown = await send(
        server,
        child.phone,
        marked('profile').map(route => callTo(route)),
      );
      const statusIfUnknown = new Map(
        unknown.map(({ route, status }) => [route, status]),
      );
      const telling = answers.filter(
        ({ route, id, status }) =>
          secrets.includes(id) && status !== statusIfUnknown.get(route),
      );
      assert.deepEqual(described(telling), []);
    });

    test('the same walk found the hidden things before the limit', () => {
      const leaks = leaksIn(earlier, [mark], child.things);
      const paths = [
        '/library',
        '/search',
        '/people',
        '/home',
        '/items/{id}/similar',
        '/channels/guide',
        '/playlists/{id}',
        '/history',
        '/favorites',
        // A TV channel is no movie or series, so it can't be unticked.
        ...(mark === UNTICKED ? [] : ['/iptv/guide']),
      ];
      assert.deepEqual(
        paths.filter(path => !leaks.includes(`GET ${path} tells ${mark}`)),
        [],
      );
    });

    test('what is within the limit is still there', () => {
      assert.ok(
        leaksIn(answers, [FOR_ALL], child.things).includes(
          `GET /home tells ${FOR_ALL}`,
        ),
      );
    });

    test('every route understood the walk, and none broke on it', () => {
      const understood = answers
        .filter(({ status }) => status !== 400)
        .map(({ route }) => route);
      assert.deepEqual(namesOf(difference(marked('profile'), understood)), []);
      assert.deepEqual(
        described(
          [...child.answers, ...earlier, ...answers].filter(
            ({ status }) => status === 500,
          ),
        ),
        [],
      );
    });
  });
}
