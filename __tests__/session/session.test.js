import { waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fakeServer';
import {
  createTestServices,
  RELAY_URL,
} from '../../test/app/createTestServices';

const HOUR_MS = 3_600_000;

const everythingIn = keyValue => keyValue.keys().map(keyValue.get).join();

test('the token is kept in the keychain and nowhere else', async () => {
  const { platform, server } = await createTestServices();
  const [{ token }] = server.state.devices;
  expect(await platform.secrets.get('deviceToken')).toBe(token);
  expect(everythingIn(platform.keyValue)).not.toContain(token);
});

test('a locked keychain signs nobody out, and is read again later', async () => {
  const { platform, restart } = await createTestServices();
  platform.secrets.isLocked = true;
  const { client } = restart();
  await expect(client.get('home')).rejects.toThrow('Unlock this phone');

  platform.secrets.isLocked = false;
  await expect(client.get('home')).resolves.toHaveProperty('rows');
});

test('a phone restored without its keychain is asked to connect again', async () => {
  const { platform, restart } = await createTestServices();
  await platform.secrets.remove('deviceToken');
  const { client, session } = restart();
  await expect(client.get('home')).rejects.toMatchObject({ status: 401 });
  expect(session.get().server).toBeNull();
});

test('a 401 tells nobody to remove their downloads', async () => {
  const { services, server } = await createTestServices();
  const onForget = jest.fn();
  services.session.onForget(onForget);
  server.state.devices = [];
  await expect(services.client.get('home')).rejects.toMatchObject({
    status: 401,
  });
  expect(onForget).not.toHaveBeenCalled();
});

test('signing out revokes the token on the server', async () => {
  const { services, server } = await createTestServices();
  await services.pairing.signOut();
  expect(server.state.devices).toEqual([]);
});

test('signing out offline still leaves nothing personal on the phone', async () => {
  const { services, server, platform } = await createTestServices();
  services.views.write('search:Harbour', { title: 'Harbour Lights' });
  services.profileValues.set('searches', ['Harbour']);
  server.fail('unreachable');
  await services.pairing.signOut();

  expect(everythingIn(platform.keyValue)).not.toMatch(/Harbour|Robin/);
  expect(await platform.secrets.get('deviceToken')).toBeNull();
  expect(await platform.secrets.get('pinVerifiers')).toBeNull();
});

test("the server's clock is known, also after an offline restart", async () => {
  const server = createFakeServer({ clockOffsetMs: -5 * HOUR_MS });
  const { restart } = await createTestServices({ server });
  server.fail('unreachable');
  const hoursAhead = (restart().session.serverNow() - Date.now()) / HOUR_MS;
  expect(hoursAhead).toBeCloseTo(-5, 1);
});

test('a phone paired at home learns the remote address by itself', async () => {
  const { server, restart } = await createTestServices();
  server.state.server.remoteUrl = RELAY_URL;
  const { session } = restart();
  await waitFor(() => expect(session.get().server.remoteUrl).toBe(RELAY_URL));
});
