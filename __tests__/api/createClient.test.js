import { createClient } from '../../src/api/createClient';
import { HOME_URL, RELAY_URL } from '../../test/app/createTestServices';
import { BLACK_HOLE, createFakeNetwork } from '../../test/app/fakeNetwork';
import { createFakeTransport } from '../../test/fakeTransport';

const RELAY = { link: 'remote', base: RELAY_URL };

const answering = (status, body) => ({
  handle: jest.fn(async () => ({ status, body })),
});

function setUp(home) {
  const relay = answering(200, { via: 'relay' });
  const { http } = createFakeNetwork({ [HOME_URL]: home, [RELAY_URL]: relay });
  const transport = createFakeTransport({ link: 'home', base: HOME_URL });
  const session = {
    get: () => ({ server: { id: 'den', name: 'Den PC' } }),
    readToken: async () => 'secret',
    revoke: jest.fn(),
  };
  const identify = () => 'robin';
  const client = createClient({ http, session, transport, identify });
  return { client, relay, session, transport };
}

test('a call carries the token and the profile in its headers', async () => {
  const home = answering(200, {});
  await setUp(home).client.get('search', { params: { q: 'a&b=c' } });
  expect(home.handle.mock.calls[0][0]).toMatchObject({
    query: { q: 'a&b=c' },
    headers: { authorization: 'Bearer secret', 'x-profile-id': 'robin' },
  });
});

test("a call gives the time by the phone's own clock", async () => {
  const home = answering(200, {});
  const startedMs = Date.now();
  await setUp(home).client.get('home');
  const { headers } = home.handle.mock.calls[0][0];
  expect(Number(headers['x-phone-time'])).toBeGreaterThanOrEqual(startedMs);
});

test.each([
  [
    422,
    { message: 'No items match these rules' },
    'No items match these rules',
  ],
  [503, { message: 'The drive is unplugged.' }, 'The drive is unplugged.'],
  [
    500,
    { message: 'TypeError' },
    'Den PC ran into a problem. Try again in a moment.',
  ],
  [
    502,
    '<html>Bad gateway',
    'Den PC ran into a problem. Try again in a moment.',
  ],
  [
    404,
    '<html>Not found',
    "Den PC couldn't do that. Check that it's up to date.",
  ],
])('a %i with %j reads "%s"', async (status, body, message) => {
  const { client } = setUp(answering(status, body));
  await expect(client.get('home')).rejects.toMatchObject({ status, message });
});

test('a timeout on a live route is not called offline', async () => {
  const { client } = setUp(BLACK_HOLE);
  await expect(client.get('home', { timeoutMs: 1 })).rejects.toMatchObject({
    isOffline: false,
    message: 'Den PC is taking too long to answer. Try again.',
  });
});

test('a read is sent again when the route changes under it', async () => {
  const { client, transport } = setUp();
  transport.findNext(RELAY);
  await expect(client.get('home')).resolves.toEqual({ via: 'relay' });
});

test('a POST that may have arrived is never sent twice', async () => {
  const { client, relay, transport } = setUp();
  transport.findNext(RELAY);
  await expect(client.post('playlists')).rejects.toThrow('was cut off');
  expect(relay.handle).not.toHaveBeenCalled();
});

test('a 401 from an address that cannot prove itself signs nobody out', async () => {
  const { client, session, transport } = setUp(answering(401));
  transport.findNext(RELAY);
  await client.get('home');
  expect(session.revoke).not.toHaveBeenCalled();
});

test('a cancelled read says so', async () => {
  const controller = new AbortController();
  const call = setUp(BLACK_HOLE).client.get('home', {
    signal: controller.signal,
  });
  controller.abort();
  await expect(call).rejects.toMatchObject({ isCancelled: true });
});

test('a relative address follows the route', () => {
  const { client, transport } = setUp();
  transport.moveTo(RELAY);
  expect(client.addressOf('art/1')).toBe(`${RELAY_URL}art/1`);
});

test.each(['file:///downloads/poster.jpg', null])(
  'the address %s passes through',
  url => expect(setUp().client.addressOf(url)).toBe(url),
);
