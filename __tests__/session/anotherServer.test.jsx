import { act, screen, waitFor } from '@testing-library/react-native';
import { pairingLink } from '../../contract/pairing';
import { createFakeServer } from '../../dev/fakeServer';
import { HOME_URL } from '../../test/app/createTestServices';
import { serveFiles } from '../../test/app/downloading';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const CODE = 'K7M2QX';
const QUESTION = 'Delete what this phone holds from Den PC?';

/** A phone with a download and unsent changes, signed out, with a new server at the old address. */
async function besideNewServer() {
  const phone = await renderApp();
  const { server, services, platform, hosts } = phone;
  const [item] = server.state.items;
  platform.transfers.fetch = serveFiles(server).fetch;
  await act(async () =>
    services.downloads.add({ items: [{ ...item }], quality: 'original' }),
  );
  await waitFor(() => expect(services.downloads.canPlay(item.id)).toBe(true));
  await act(async () => {
    server.fail('unreachable');
    await services.progress.report({ itemId: item.id, positionSec: 600 });
    await services.favorites.save(item.id, true);
    await services.session.revoke(await services.session.readToken());
    server.recover();
  });
  const newServer = createFakeServer({
    keys: server.state.keys,
    pairingCodes: [CODE],
  });
  hosts.set(HOME_URL, newServer);
  return { ...phone, newServer, fileCount: platform.files.contents.size };
}

async function tapFound({ platform }, { state }) {
  const found = { ...state.server, host: 'den.test', port: 7340 };
  act(() => platform.discovery.announce(found));
  await tap('Den PC, den.test:7340');
}

const WAYS = {
  'a tap': phone => tapFound(phone, phone.newServer),
  "a tap on the old server's stale row": phone => tapFound(phone, phone.server),
  async 'an address'() {
    await tap('Enter address');
    await fill('Server address', HOME_URL);
    await tap('Connect');
  },
  async 'a code'() {
    await tap('Use a pairing code');
    await fill('Server address', HOME_URL);
    await fill('Pairing code', CODE);
  },
  async 'a link'({ platform }) {
    const link = pairingLink({ address: HOME_URL, code: CODE });
    act(() => platform.links.open(link));
    await tap('Connect to server');
  },
};

describe.each(Object.entries(WAYS))('joining another server by %s', (_, go) => {
  test('changes nothing on the phone or that server if the user declines', async () => {
    const phone = await besideNewServer();
    await go(phone);
    await tap('Keep everything');
    expect(phone.platform.files.contents.size).toBe(phone.fileCount);
    expect(phone.newServer.requestsTo('POST /pair')).toEqual([]);
  });

  test("removes the old server's things once the user agrees", async () => {
    const phone = await besideNewServer();
    await go(phone);
    await tap('Delete and connect');
    await screen.findByRole('button', { name: 'Sam' });
    await waitFor(() => expect(phone.platform.files.contents.size).toBe(0));
  });
});

test('the question names what would go', async () => {
  await WAYS['a tap'](await besideNewServer());
  expect(
    await screen.findByText(
      /1 download \(\d+\sKB\), unsent progress in 1 title and 1 unsent favorite/,
    ),
  ).toBeOnTheScreen();
});

test('a tap that turns out to need a code asks only once', async () => {
  const phone = await besideNewServer();
  phone.newServer.state.isPairingOpen = false;
  await WAYS['a tap'](phone);
  await tap('Delete and connect');
  await fill('Pairing code', CODE);
  expect(await screen.findByRole('button', { name: 'Sam' })).toBeOnTheScreen();
});

test('a phone that declined has everything once it joins the restored server', async () => {
  const phone = await besideNewServer();
  const { server, services, hosts } = phone;
  const [{ id }] = server.state.items;
  await WAYS['a tap'](phone);
  await screen.findByText(QUESTION);
  await tap('Keep everything');
  hosts.set(HOME_URL, server);
  server.state.isPairingOpen = true;
  await WAYS['an address']();
  await screen.findByRole('button', { name: 'Sam' });
  const [robin] = server.state.profiles;
  await act(() => services.profiles.open(robin, robin.pin));

  expect(services.downloads.canPlay(id)).toBe(true);
  await waitFor(async () =>
    expect(await services.client.get(`items/${id}`)).toMatchObject({
      isFavorite: true,
      progress: { positionSec: 600 },
    }),
  );
});
