import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import difference from 'lodash/difference';
import sql from 'sql-template-tag';
import { createPhone } from '../support/phone';
import { OWNER_PIN } from '../support/testServer';
import { described, leaksIn, ticketsIn } from './support/answers';
import {
  assertAllGive,
  assertRefused,
  EVERYTHING,
  furnishedServer,
  keenViewer,
  marked,
  READS,
  routes,
  server,
  setLimits,
  walk,
  WRITES,
} from './support/furnishedServer';
import {
  FOR_ADULTS,
  FOR_ALL,
  idsNamed,
  IN_OTHER_SOURCES,
  rowsOfProfile,
  wordsAbout,
} from './support/household';
import { namesOf, servedRouteNames } from './support/routes';
import { callTo, send } from './support/walk';
import {
  DEVICE_ROUTES,
  LASTING_ROUTES,
  OWNER_ROUTES,
  PUBLIC_ROUTES,
  SIGNED_ROUTES,
} from './writtenRoutes';

const DAY_MS = 24 * 60 * 60_000;

furnishedServer();

describe('the list of routes', () => {
  test('leaves out no route that the server answers', () => {
    assert.deepEqual(difference(servedRouteNames(server), namesOf(routes)), [
      'GET /openapi.json',
    ]);
  });

  test('says of every route who may call it', () => {
    assert.deepEqual(
      namesOf(marked('public', 'device', 'profile', 'owner', 'ticket')),
      namesOf(routes),
    );
  });

  for (const [mark, written] of Object.entries({
    public: PUBLIC_ROUTES,
    device: DEVICE_ROUTES,
    ticket: SIGNED_ROUTES,
  })) {
    test(`has only the ${mark} routes that are written down`, () => {
      assert.deepEqual(namesOf(marked(mark)), written.toSorted());
    });
  }

  test("has opened none of the owner's routes to others", () => {
    assert.deepEqual(difference(OWNER_ROUTES, namesOf(marked('owner'))), []);
  });
});

describe('every route that is not theirs refuses', () => {
  const naming = (profile, token) =>
    createPhone(server.url, { token, profile });

  test('a caller with no token', () =>
    assertRefused(401, naming(server.owner.profile), [
      'device',
      'profile',
      'owner',
    ]));

  test("an owner's phone that was signed out", async () => {
    const lost = await server.openProfile(
      await server.pairPhone(),
      server.owner.profile,
      OWNER_PIN,
    );
    await lost.delete('/pair').expect(204);
    await assertRefused(401, lost, ['device', 'profile', 'owner']);
  });

  test('a phone with no profile open', async () =>
    assertRefused(403, await server.pairPhone(), ['profile', 'owner']));

  test('a phone that names the owner while another profile is open', async () => {
    const { token } = await server.addViewer();
    await assertRefused(403, naming(server.owner.profile, token), [
      'profile',
      'owner',
    ]);
  });

  test("a phone on which the owner's profile has locked", async () => {
    const idle = await server.openProfile(
      await server.pairPhone(),
      server.owner.profile,
      OWNER_PIN,
    );
    await idle.delete('/session').expect(204);
    await assertRefused(403, idle, ['profile', 'owner']);
  });

  test('a viewer', async () =>
    assertRefused(403, await server.addViewer(), ['owner']));
});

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

for (const [limit, mark, limitsOf] of [
  ['an age limit', FOR_ADULTS, () => ({ ageLimit: 7 })],
  ['chosen sources', IN_OTHER_SOURCES, onlySharedSources],
]) {
  describe(`for a child who has used everything and is then given ${limit},`, () => {
    let child;
    let secrets;
    let earlier;
    let answers;

    before(async () => {
      child = await keenViewer(wordsAbout(mark));
      secrets = [mark, ...(await idsNamed(server, mark))];
      earlier = await walk(child.phone, READS, child.things);
      await setLimits(child.phone, await limitsOf());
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
        '/iptv/guide',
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

describe('every signed address', () => {
  let viewer;
  let tickets;

  before(async () => {
    viewer = await server.addViewer();
    const things = { ids: await idsNamed(server), words: ['Mine'] };
    tickets = (await walk(viewer, ['POST'], things)).flatMap(ticketsIn);
  });

  const isFor =
    route =>
    ({ folder }) =>
      route.path.startsWith(`/${folder}{ticket}`);

  /** A call to each signed route, with what `change` makes of a ticket that the server gave for it. */
  const signedCalls = (change = ({ ticket }) => ticket) =>
    marked('ticket').map(route => {
      const genuine = tickets.find(isFor(route));
      assert.ok(
        genuine,
        `Add something to support/household.js that leads to ${route.name}`,
      );
      return callTo(route, { ticket: change(genuine, route) });
    });

  const assertVoid = (calls, status = 403) =>
    assertAllGive(status, server.stranger, calls);

  test('lets a caller with no token in', async () => {
    const answers = await send(server, server.stranger, signedCalls());
    assert.deepEqual(
      described(answers.filter(({ status }) => [401, 403].includes(status))),
      [],
    );
  });

  test('is refused with an altered signature', () =>
    assertVoid(
      signedCalls(
        ({ ticket }) => (ticket[0] === 'A' ? 'B' : 'A') + ticket.slice(1),
      ),
    ));

  test("is refused with the owner's profile written into it", () =>
    assertVoid(
      signedCalls(({ signature, claims }) => {
        const altered = claims.replace(
          viewer.profile.id,
          server.owner.profile.id,
        );
        return signature + Buffer.from(altered).toString('base64url');
      }),
    ));

  test('is refused on a route that it was not signed for', () =>
    assertVoid(
      signedCalls(
        (_, route) =>
          difference(tickets, tickets.filter(isFor(route)))[0].ticket,
      ),
    ));

  test('is refused a day later, unless it is a picture', async t => {
    server.clock.advance(DAY_MS + 1000);
    t.after(() => server.clock.advance(-DAY_MS - 1000));
    await assertVoid(
      signedCalls().filter(({ route }) => !LASTING_ROUTES.includes(route.name)),
    );
  });

  test("leads to nothing once its item is past the profile's limits", async () => {
    await setLimits(viewer, { sourceIds: [] });
    await assertVoid(signedCalls(), 404);
  });

  test('is refused once its phone has signed out', async () => {
    await viewer.delete('/pair').expect(204);
    await assertVoid(signedCalls());
  });
});
