import { createWatchingPhone, settle } from '../../test/app/watch';

const RECONNECT_MS = 30_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function offlinePhone() {
  const phone = await createWatchingPhone({ profile: 'Sam' });
  const itemId = phone.itemNamed('Harbour Lights').id;
  const mark = `${phone.services.session.get().profile.id}/${itemId}`;
  phone.server.fail('unreachable');

  async function reconnect() {
    phone.server.recover();
    await settle(RECONNECT_MS);
  }
  return { ...phone, itemId, mark, reconnect };
}

test('a favorite made offline reaches the server after a restart, with its own date', async () => {
  const { services, server, itemId, mark, restart, reconnect } =
    await offlinePhone();
  const createdAt = new Date().toISOString();
  await services.favorites.save(itemId, true);
  await settle(5000);
  restart();
  await reconnect();
  expect(server.state.marks).toEqual({ [mark]: { isFavorite: true } });
  expect(
    server.requestsTo('PUT /favorites/:id').map(({ body }) => body),
  ).toEqual([{ createdAt }]);
});

test('of several changes made offline, the last one stands', async () => {
  const { services, server, itemId, mark, reconnect } = await offlinePhone();
  await services.favorites.save(itemId, true);
  await services.favorites.save(itemId, false);
  await reconnect();
  expect(server.state.marks).toEqual({ [mark]: { isFavorite: false } });
});

test('a favorite made offline never goes to the next profile', async () => {
  const { services, server, itemId, reconnect } = await offlinePhone();
  const [robin] = server.state.profiles;
  await services.favorites.save(itemId, true);
  services.profiles.close();
  await reconnect();
  await services.profiles.open(services.session.get().profiles[0], robin.pin);
  await settle();
  expect(server.state.marks).toEqual({});
});
