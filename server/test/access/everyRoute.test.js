import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import difference from 'lodash/difference';
import { createPhone } from '../support/phone';
import { OWNER_PIN } from '../support/testServer';
import {
  assertRefused,
  furnishedServer,
  marked,
  routes,
  server,
} from './support/furnishedServer';
import { namesOf, servedRouteNames } from './support/routes';
import {
  DEVICE_ROUTES,
  OWNER_ROUTES,
  PUBLIC_ROUTES,
  SIGNED_ROUTES,
} from './writtenRoutes';

furnishedServer();

describe('the list of routes', () => {
  test('leaves out no route that the server answers', () => {
    assert.deepEqual(
      difference(servedRouteNames(server.app), namesOf(routes)),
      ['GET /openapi.json'],
    );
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
