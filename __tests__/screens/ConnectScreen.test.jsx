import { act, screen } from '@testing-library/react-native';
import { pairingLink } from '../../contract/pairing';
import { createFakeServer } from '../../dev/fakeServer';
import { TIMEOUT_MS } from '../../src/components/connect/useDiscovery';
import { RELAY_URL } from '../../test/app/createTestServices';
import { createFakePlatform } from '../../test/app/fakePlatform';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const CODE = 'K7M2QX';
const LOCAL_URL = 'http://den.local:7340/';
const LINK = pairingLink({ address: RELAY_URL, code: CODE });

async function install({ isPairingOpen = true, platform } = {}) {
  const server = createFakeServer({ isPairingOpen, pairingCodes: [CODE] });
  const app = await renderApp({ server, platform, isPaired: false });
  app.hosts.set(RELAY_URL, server).set(LOCAL_URL, server);
  const found = { ...server.state.server, host: 'den.test', port: 7340 };
  return {
    ...app,
    announce: () => act(() => app.platform.discovery.announce(found)),
  };
}

function platformDenyingDiscovery(os) {
  const platform = createFakePlatform({ os });
  platform.discovery.access = 'denied';
  return platform;
}

async function connectTo(address) {
  await fill('Server address', address);
  await tap('Connect');
}

const expectPicker = async () =>
  expect(await screen.findByRole('button', { name: 'Sam' })).toBeOnTheScreen();

afterEach(() => jest.useRealTimers());

test('tapping a found server opens the Profile picker', async () => {
  (await install()).announce();
  await tap('Den PC, den.test:7340');
  await expectPicker();
});

test('a server that is not inviting asks for a code, in any case', async () => {
  (await install({ isPairingOpen: false })).announce();
  await tap(/Den PC/);
  await fill('Pairing code', 'k7m-2qx');
  await expectPicker();
});

test('a wrong code says so', async () => {
  (await install({ isPairingOpen: false })).announce();
  await tap(/Den PC/);
  await fill('Pairing code', 'AAAAAA');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /code isn't right/,
  );
});

test('a found server that has gone away says what to check', async () => {
  const { announce, server } = await install();
  announce();
  server.fail('unreachable');
  await tap(/Den PC/);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Can't reach Den PC/,
  );
});

test('an empty search shows set-up steps, until a server turns up', async () => {
  // React schedules its own work with these, so they stay real.
  jest.useFakeTimers({
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate', 'clearImmediate'],
  });
  const { announce } = await install();
  act(() => jest.advanceTimersByTime(TIMEOUT_MS));
  expect(screen.getByText('No server found')).toBeOnTheScreen();

  announce();
  expect(screen.getByRole('button', { name: /Den PC/ })).toBeOnTheScreen();
});

test.each(['den.local', 'den.test:7340', 'http://den.test:7340/', LINK])(
  'entering %s connects',
  async address => {
    await install();
    await tap('Enter address');
    await connectTo(address);
    await expectPicker();
  },
);

test.each([
  ['den pc', /Enter an address such as/],
  ['attic.local', /Can't reach attic.local:7340/],
  ['printer.local:631', /isn't a Porchlight server/],
])('entering %s explains what is wrong', async (address, explanation) => {
  const { hosts } = await install();
  hosts.set('http://printer.local:631/', {
    handle: async () => ({ status: 200, body: '<html>' }),
  });
  await tap('Enter address');
  await connectTo(address);
  expect(await screen.findByRole('alert')).toHaveTextContent(explanation);
});

test('with discovery denied, address entry is already open', async () => {
  await install({ platform: platformDenyingDiscovery('android') });
  await connectTo('den.local');
  await expectPicker();
});

test("with the local network denied, an iPhone is led to the phone's settings", async () => {
  const { platform } = await install({
    platform: platformDenyingDiscovery('ios'),
  });
  expect(screen.getByText(/Turn on Local Network/)).toBeOnTheScreen();
  await tap('Phone settings');
  expect(platform.openSystemSettings).toHaveBeenCalled();
});

test('a phone that is away pairs with the remote address and a code', async () => {
  const { hosts, services } = await install();
  hosts.delete(LOCAL_URL);
  await tap('Use a pairing code');
  await fill('Server address', 'relay.test/h/den');
  await fill('Pairing code', CODE);
  await expectPicker();
  expect(services.transport.get()).toEqual({ link: 'remote', base: RELAY_URL });
});

test('a link that opens the app pairs once the user agrees', async () => {
  const platform = createFakePlatform();
  platform.links.initialUrl = LINK;
  await install({ platform });
  expect(screen.getByText('Connect to relay.test?')).toBeOnTheScreen();
  await tap('Connect to server');
  await expectPicker();
});

test('a link that the user declines reaches no server', async () => {
  const { platform, server } = await install();
  act(() => platform.links.open(LINK));
  await tap('Cancel');
  expect(server.requests).toEqual([]);
});

test('a link cannot take a paired phone away from its server', async () => {
  const { platform } = await renderApp({ profile: null });
  act(() => platform.links.open(LINK));
  expect(
    await screen.findByText(/Already connected to Den PC/),
  ).toBeOnTheScreen();
});

test('a 401 returns to Connect and says why', async () => {
  const { server, services } = await renderApp();
  server.state.devices = [];
  await act(() => Promise.allSettled([services.client.get('home')]));
  expect(await screen.findByText(/was signed out of Den PC/)).toBeOnTheScreen();
});
