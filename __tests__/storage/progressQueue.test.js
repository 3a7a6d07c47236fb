import fc from 'fast-check';
import {
  createTestServices,
  HOME_URL,
} from '../../test/app/createTestServices';
import { settle } from '../../test/app/watch';

const STEP_MS = 400;
const DAY_MS = 24 * 60 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const positionsOn = server => server.state.progress.map(row => row.positionSec);

async function watchOffline() {
  const phone = await createTestServices({ profile: 'Sam' });
  const itemId = phone.server.state.items[0].id;
  const [robin, sam] = phone.services.session.get().profiles;
  phone.server.fail('unreachable');
  await phone.services.progress.report({ itemId, positionSec: 600 });
  return { ...phone.services, ...phone, itemId, robin, sam };
}

test('progress made offline syncs by itself on reconnect', async () => {
  const { server, platform } = await watchOffline();
  server.recover();
  platform.network.change('cellular');
  await settle();
  expect(positionsOn(server)).toEqual([600]);
});

test('queued progress can be resumed from after an offline restart', async () => {
  const { restart, itemId } = await watchOffline();
  expect(restart().progress.queuedFor(itemId).positionSec).toBe(600);
});

async function signOutByOwner({ server, transport, session }) {
  Object.assign(server.state, { devices: [], isPairingOpen: true });
  server.recover();
  await transport.confirm();
  await settle();
  expect(session.get().server).toBeNull();
}

test('a 401 loses no queued progress', async () => {
  const phone = await watchOffline();
  const { server, progress, pairing, profiles, sam } = phone;
  await signOutByOwner(phone);

  await pairing.pair({ base: HOME_URL });
  await profiles.open(sam);
  await progress.sync();
  expect(positionsOn(server)).toEqual([600]);
});

test('progress waits for its profile to be opened again, however old it is', async () => {
  const phone = await watchOffline();
  const { server, progress, pairing, profiles, sam } = phone;
  await signOutByOwner(phone);
  jest.setSystemTime(Date.now() + 60 * DAY_MS);
  await pairing.pair({ base: HOME_URL });
  await progress.sync();

  await profiles.open(sam);
  await progress.sync();
  expect(positionsOn(server)).toEqual([600]);
});

test('offline progress goes to the profile that made it, while another is open', async () => {
  const { server, transport, progress, profiles, robin, sam } =
    await watchOffline();
  profiles.close();
  server.recover();
  await transport.confirm();
  await profiles.open(robin, '1234');
  await progress.sync();

  expect(server.state.progress).toMatchObject([{ profileId: sam.id }]);
});

test('offline progress syncs from behind the Profile picker', async () => {
  const { server, profiles, restart } = await watchOffline();
  profiles.close();
  server.recover();
  restart();
  await settle();
  expect(positionsOn(server)).toEqual([600]);
});

test('an item that the server refuses is kept, and holds up no other', async () => {
  const { services, server } = await createTestServices();
  await services.progress.report({ itemId: 'unplugged', positionSec: 50 });
  await services.progress.report({
    itemId: server.state.items[0].id,
    positionSec: 60,
  });

  expect(positionsOn(server)).toEqual([60]);
  expect(services.progress.queuedFor('unplugged').positionSec).toBe(50);
});

test('the last position arrives, whatever fails on the way', async () => {
  const step = fc.constantFrom(
    'report',
    'restart',
    'recover',
    'unreachable',
    'slow',
    500,
  );
  const property = fc.asyncProperty(fc.array(step), async steps => {
    const { server, restart } = await createTestServices({ profile: 'Sam' });
    const itemId = server.state.items[0].id;
    let services = restart();
    let positionSec = 0;
    const actions = {
      report: () =>
        services.progress.report({ itemId, positionSec: ++positionSec }),
      restart: () => (services = restart()),
      recover: server.recover,
    };
    for (const name of ['report', ...steps]) {
      (actions[name] ?? server.fail)(name);
      await settle(STEP_MS);
    }
    server.recover();
    await services.transport.confirm();
    await services.progress.sync();
    const sent = server
      .requestsTo('PUT /progress')
      .map(({ body }) => body.positionSec);
    expect(sent).toContain(positionSec);
    expect(services.progress.queuedFor(itemId)).toBeUndefined();
    services.stop();
  });
  await fc.assert(property, { seed: 7, numRuns: 30 });
});
