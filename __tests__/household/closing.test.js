import { OWNER_PIN } from '../../dev/fake/seed';
import { IDLE_LIMIT_MS } from '../../src/session/createIdleLock';
import { createTestServices } from '../../test/app/createTestServices';
import { AMPLE_MS, createDownloadingPhone } from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const openOn = ({ state }) =>
  state.profiles.find(({ id }) => id === state.devices[0].profileId)?.name;

test('a profile that locks is closed on the server too', async () => {
  const { server } = await createTestServices();
  await settle(IDLE_LIMIT_MS + AMPLE_MS);
  expect(openOn(server)).toBeUndefined();
});

test('a profile that was left offline is closed once the server is back', async () => {
  const { server, services } = await createTestServices();
  server.fail('unreachable');
  services.profiles.close();
  await settle(AMPLE_MS);
  server.recover();
  await settle(AMPLE_MS);
  expect(openOn(server)).toBeUndefined();
});

test('a slow close never shuts the profile that is opened next', async () => {
  const { server, services } = await createTestServices();
  server.fail('slow', { only: 'DELETE /session' });
  services.profiles.close();
  services.profiles.open(services.session.get().profiles[1]);
  await settle();
  server.recover();
  await settle();
  expect(openOn(server)).toBe('Sam');
});

test('a profile is closed once its downloads have finished', async () => {
  const phone = await createDownloadingPhone();
  phone.queue(['Arrival', 'Low Tide', 'The Keeper', 'Winter Post']);
  phone.services.profiles.close();
  await settle(AMPLE_MS);
  expect(phone.platform.notifications.shown).toHaveLength(1);
  expect(openOn(phone.server)).toBeUndefined();
});

test("the owner's PIN for editing profiles does not outlive the app", async () => {
  const { server, services, restart } = await createTestServices({
    profile: null,
  });
  await services.profiles.authorize(server.state.profiles[0], OWNER_PIN);
  restart();
  await settle();
  expect(openOn(server)).toBeUndefined();
});
