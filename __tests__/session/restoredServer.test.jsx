import { act, screen } from '@testing-library/react-native';
import { OWNER_PIN } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { HOME_URL } from '../../test/app/createTestServices';
import {
  AMPLE_MS,
  CHUNK_MS,
  createDownloadingPhone,
} from '../../test/app/downloading';
import { openFromMenu, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { settle } from '../../test/app/watch';

const MOVIE = 'Harbour Lights';

/** What befalls the server. Each gives the way to put it right. */
const TROUBLES = {
  'waits to be confirmed': ({ server }) => {
    const [device] = server.state.devices;
    device.isWaiting = true;
    return () => (device.isWaiting = false);
  },
  'finds its server on an empty database': ({ server, hosts }) => {
    hosts.set(HOME_URL, createFakeServer({ keys: server.state.keys }));
    return () => hosts.set(HOME_URL, server);
  },
};

describe.each(Object.entries(TROUBLES))('a phone that %s', (_, befall) => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('plays its downloads', async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    befall(phone);
    const { now } = await phone.watch(MOVIE);
    expect(now().hasStarted).toBe(true);
    expect(phone.services.transport.get().link).toBe('offline');
  });

  test('opens a profile with its PIN, also after a restart', async () => {
    const phone = await createDownloadingPhone();
    const { profile } = phone.services.session.get();
    phone.services.profiles.close();
    befall(phone);
    const { profiles, session } = phone.restart();
    await settle();
    await profiles.open(profile, OWNER_PIN);
    expect(session.owner().profileId).toBe(profile.id);
  });

  test('sends its progress and favorites by itself once all is well', async () => {
    const phone = await createDownloadingPhone();
    const { client, favorites, progress } = phone.services;
    const { id } = phone.itemNamed(MOVIE);
    const putRight = befall(phone);
    await favorites.save(id, true);
    await progress.report({ itemId: id, positionSec: 600 });
    await settle(AMPLE_MS);
    putRight();
    await settle(AMPLE_MS);
    expect(await client.get(`items/${id}`)).toMatchObject({
      isFavorite: true,
      progress: { positionSec: 600 },
    });
  });

  test('finishes a download that was under way once all is well', async () => {
    const phone = await createDownloadingPhone();
    phone.queue([MOVIE]);
    await settle(2 * CHUNK_MS);
    const putRight = befall(phone);
    phone.wire.cut();
    await settle(10 * AMPLE_MS);
    putRight();
    await settle(2 * AMPLE_MS);
    expect(phone.states()).toEqual(['done']);
  });
});

test('a confirmed phone stays in a profile that it opened after the backup', async () => {
  jest.useFakeTimers();
  const phone = await createDownloadingPhone({ profile: 'Sam' });
  const { client } = phone.services;
  const [device] = phone.server.state.devices;
  Object.assign(device, { isWaiting: true, profileId: null });
  await Promise.allSettled([client.get('home')]);
  device.isWaiting = false;
  await settle(AMPLE_MS);
  await expect(client.get('home')).resolves.toHaveProperty('rows');
  jest.useRealTimers();
});

describe.each([
  ['Home', 'Robin'],
  ['the Profile picker', null],
])('%s says what to do when the phone', (_, profile) => {
  test.each([
    ['waits to be confirmed', /Ask the owner to confirm this phone/],
    ['finds its server on an empty database', /restore a backup/],
  ])('%s', async (trouble, advice) => {
    const phone = await renderApp({ profile });
    TROUBLES[trouble](phone);
    await act(() => Promise.allSettled([phone.services.profiles.refresh()]));
    expect(await screen.findByText(advice)).toBeOnTheScreen();
  });
});

async function listWaitingTablet() {
  const { server } = await renderApp();
  const tablet = { id: 'tablet', name: "Kit's tablet", isWaiting: true };
  server.state.devices.push({ ...tablet, token: 'secret' });
  await openFromMenu('Settings');
  await tap('Connected devices');
  return server;
}

test('whoever confirms a device is told what it will see', async () => {
  await listWaitingTablet();
  await tap("Confirm Kit's tablet");
  expect(
    screen.getByText(/all profiles, with the PINs and limits of the backup/),
  ).toBeOnTheScreen();
});

test('an owner can tie a device again while it waits', async () => {
  const server = await listWaitingTablet();
  await tap("Edit Kit's tablet");
  await tap('All profiles', 'switch');
  await tap('Sam', 'checkbox');
  await tap('Save device');
  expect(await screen.findByText(/Only Sam/)).toBeOnTheScreen();
  expect(server.state.devices.at(-1).isWaiting).toBe(true);
});

test('an owner confirms a waiting device in Settings', async () => {
  const server = await listWaitingTablet();
  await tap("Confirm Kit's tablet");
  await tap('Confirm device');
  expect(server.state.devices.at(-1).isWaiting).toBe(false);
});
