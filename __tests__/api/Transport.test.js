import { createFakeServer } from '../../dev/fakeServer';
import {
  createTestServices,
  HOME_URL,
  RELAY_URL,
} from '../../test/app/createTestServices';
import { BLACK_HOLE } from '../../test/app/fakeNetwork';

const NEW_HOME = { host: 'moved.test', port: 7340 };
const NEW_HOME_URL = 'http://moved.test:7340/';

const pass = ms => jest.advanceTimersByTimeAsync(ms);
const tokensSentTo = server =>
  server.requests.filter(({ headers }) => headers.authorization);

/** Stands at one address, and passes each call on to `server` at `reachedAt`. */
const passingOnTo = (server, reachedAt) => ({
  handle: request => server.handle({ ...request, reachedAt }),
});

async function pairAtHome({ hasRelay = true } = {}) {
  const server = createFakeServer();
  server.state.server.remoteUrl = hasRelay ? RELAY_URL : null;
  const phone = await createTestServices({ server });
  phone.hosts.set(RELAY_URL, server);
  await pass(0);
  return { ...phone.services, ...phone };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('at home, calls take the LAN although the relay is on', async () => {
  const { client, server, transport } = await pairAtHome();
  await client.get('home');
  expect(transport.get()).toEqual({ link: 'home', base: HOME_URL });
  expect(server.requests.filter(({ isRelayed }) => isRelayed)).toEqual([]);
});

test('away, the LAN gets three seconds and then the relay takes over', async () => {
  const { hosts, restart } = await pairAtHome();
  hosts.set(HOME_URL, BLACK_HOLE);
  const answered = jest.fn();
  restart().client.get('home').then(answered);

  await pass(2999);
  expect(answered).not.toHaveBeenCalled();
  await pass(1);
  expect(answered).toHaveBeenCalled();
});

test('the route is remembered, so later calls do not wait for the LAN', async () => {
  const { hosts, restart } = await pairAtHome();
  hosts.set(HOME_URL, BLACK_HOLE);
  const { client } = restart();
  await pass(5000);

  await expect(client.get('home')).resolves.toHaveProperty('rows');
});

test("artwork is addressed behind the relay's path prefix", async () => {
  const { client, hosts } = await pairAtHome();
  hosts.delete(HOME_URL);
  await client.get('home');
  expect(client.addressOf('art/1.jpg')).toBe(`${RELAY_URL}art/1.jpg`);
});

test('a call that the LAN swallows is answered through the relay', async () => {
  const { client, hosts, server } = await pairAtHome();
  hosts.set(HOME_URL, BLACK_HOLE);
  const call = client.get('home');
  await pass(4000);

  await expect(call).resolves.toHaveProperty('rows');
  expect(server.requestsTo('GET /home')).toMatchObject([{ isRelayed: true }]);
});

test('a slow answer from a reachable server is waited for', async () => {
  const { client, server, transport } = await pairAtHome();
  const onRouteChange = jest.fn();
  transport.subscribe(onRouteChange);
  server.fail('slow');
  const call = client.get('home');
  await pass(15_000);
  server.recover();

  await expect(call).resolves.toHaveProperty('rows');
  expect(onRouteChange).not.toHaveBeenCalled();
});

test('with no route, the phone is offline and the error names the server', async () => {
  const { client, server, transport } = await pairAtHome();
  server.fail('unreachable');
  await expect(client.get('home')).rejects.toMatchObject({
    isOffline: true,
    message: "Can't reach Den PC. Check that it's switched on.",
  });
  expect(transport.get().link).toBe('offline');
});

test('a relay whose home is switched off counts as offline', async () => {
  const { client, hosts } = await pairAtHome();
  hosts.delete(HOME_URL);
  await client.get('home');
  hosts.set(RELAY_URL, { handle: async () => ({ status: 502 }) });

  await expect(client.get('home')).rejects.toMatchObject({ isOffline: true });
});

test('a server that comes back is noticed without a tap', async () => {
  const { server, transport } = await pairAtHome();
  server.fail('unreachable');
  await transport.confirm();
  await pass(600_000);
  server.recover();
  await pass(20_000);

  expect(transport.get().link).toBe('home');
});

test('coming home moves back to the LAN and tells subscribers', async () => {
  const { client, hosts, server, transport } = await pairAtHome();
  hosts.delete(HOME_URL);
  await client.get('home');
  const onRouteChange = jest.fn();
  transport.subscribe(onRouteChange);

  hosts.set(HOME_URL, server);
  await pass(20_000);
  expect(onRouteChange.mock.calls).toEqual([
    [{ link: 'home', base: HOME_URL }],
  ]);
});

test('a call that comes after the app has stopped leaves no search running', async () => {
  const { server, services, transport } = await pairAtHome();
  server.fail('unreachable');
  services.stop();
  await transport.confirm();
  expect(jest.getTimerCount()).toBe(0);
});

test('airplane mode is offline at once', async () => {
  const { platform, transport } = await pairAtHome();
  platform.network.change('none');
  await pass(0);
  expect(transport.get().link).toBe('offline');
});

test('a stranger at the old address never gets the token', async () => {
  const { hosts, restart, server } = await pairAtHome({ hasRelay: false });
  const stranger = createFakeServer({ server: server.state.server });
  hosts.set(HOME_URL, stranger);

  await expect(restart().client.get('home')).rejects.toMatchObject({
    isOffline: true,
  });
  expect(stranger.requestsTo('POST /server/proof')).not.toEqual([]);
  expect(tokensSentTo(stranger)).toEqual([]);
});

test('a stranger at the old address cannot borrow the proof of the real server', async () => {
  const { hosts, restart, server } = await pairAtHome({ hasRelay: false });
  hosts.set(HOME_URL, passingOnTo(server, NEW_HOME_URL));
  expect(await restart().transport.resolve()).toBeNull();
});

test('a stranger that advertises itself cannot borrow that proof either', async () => {
  const { hosts, platform, server, transport } = await pairAtHome();
  hosts.delete(HOME_URL);
  hosts.set(NEW_HOME_URL, passingOnTo(server, HOME_URL));
  await transport.confirm();
  platform.discovery.announce({ ...server.state.server, ...NEW_HOME });
  await pass(0);
  expect(transport.get().link).toBe('remote');
});

test("a phone that paired through the household's proxy keeps using it", async () => {
  const { hosts, server, services } = await createTestServices({
    isPaired: false,
  });
  hosts.set(HOME_URL, passingOnTo(server, NEW_HOME_URL));
  await services.pairing.pair({ base: HOME_URL });
  expect(await services.transport.confirm()).toBe(HOME_URL);
});

test('on another network, the same address has to prove itself again', async () => {
  const { client, hosts, platform } = await pairAtHome();
  const stranger = createFakeServer();
  hosts.set(HOME_URL, stranger);
  platform.network.change('cellular');

  await client.get('home');
  expect(tokensSentTo(stranger)).toEqual([]);
});

test('an address that has been quiet has to prove itself again', async () => {
  const { client, hosts } = await pairAtHome();
  await pass(120_000);
  const stranger = createFakeServer();
  hosts.set(HOME_URL, stranger);

  await client.get('home');
  expect(tokensSentTo(stranger)).toEqual([]);
});

test('a server with a new address is found again with no new pairing', async () => {
  const phone = await pairAtHome({ hasRelay: false });
  const { hosts, platform, server, transport } = phone;
  hosts.delete(HOME_URL);
  hosts.set(NEW_HOME_URL, server);
  await transport.confirm();
  platform.discovery.announce({ ...server.state.server, ...NEW_HOME });
  await pass(0);

  expect(transport.get()).toEqual({ link: 'home', base: NEW_HOME_URL });
  expect(await phone.restart().transport.resolve()).toBe(NEW_HOME_URL);
});

test("a stranger that advertises the server's id is not followed", async () => {
  const { hosts, platform, server, session, transport } = await pairAtHome();
  hosts.delete(HOME_URL);
  hosts.set(NEW_HOME_URL, createFakeServer({ server: server.state.server }));
  await transport.confirm();
  platform.discovery.announce({ ...server.state.server, ...NEW_HOME });
  await pass(0);

  expect(transport.get().link).toBe('remote');
  expect(session.get().server.homeUrl).toBe(HOME_URL);
});

test('a tap on Retry looks for the server at once', async () => {
  const { client, server, transport } = await pairAtHome();
  server.fail('unreachable');
  await transport.confirm();
  server.recover();
  await Promise.allSettled([client.get('home'), pass(0)]);

  expect(transport.get().link).toBe('home');
});
