import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import difference from 'lodash/difference';
import { described, ticketsIn } from './support/answers';
import {
  assertAllGive,
  furnishedServer,
  marked,
  server,
  setLimits,
  walk,
} from './support/furnishedServer';
import { idsNamed } from './support/household';
import { callTo, send } from './support/walk';
import { LASTING_ROUTES } from './writtenRoutes';

const DAY_MS = 24 * 60 * 60_000;

furnishedServer();

describe('every signed address', () => {
  let viewer;
  let tickets;

  before(async () => {
    viewer = await server.addViewer();
    const things = { ids: await idsNamed(server), words: ['Mine'] };
    const answers = await walk(viewer, ['POST'], things);
    tickets = [...answers, await viewer.get('/channels')].flatMap(ticketsIn);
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
