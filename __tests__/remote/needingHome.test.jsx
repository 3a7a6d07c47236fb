import { act, screen } from '@testing-library/react-native';
import { describeServer } from '../../dev/fake/server';
import { makeSource } from '../../dev/fake/sources';
import { createFakeServer } from '../../dev/fakeServer';
import { RemoteAccessPanel } from '../../src/components/settings/RemoteAccessPanel';
import SourcesScreen from '../../src/screens/SourcesScreen';
import SubscriptionsScreen from '../../src/screens/SubscriptionsScreen';
import { HOME_URL, RELAY_URL } from '../../test/app/createTestServices';
import { tap } from '../../test/app/gestures';
import { renderWithServices } from '../../test/app/renderWithServices';

const AWAY = 'This phone is away from home';

const button = name => screen.queryByRole('button', { name });

async function openFromAway(element, state) {
  const server = createFakeServer({
    sources: [makeSource({ path: '/media/Movies' })],
    ...state,
  });
  Object.assign(server.state.server, {
    remoteAccess: true,
    relayUrl: 'https://relay.test',
    remoteUrl: RELAY_URL,
  });
  const { hosts, services } = await renderWithServices(element, { server });
  async function moveTo(address) {
    hosts.clear();
    hosts.set(address, server);
    await act(() => services.transport.confirm());
  }
  await moveTo(RELAY_URL);
  return { services, moveTo };
}

test('away from home, Folders says why none can be added', async () => {
  await openFromAway(<SourcesScreen />);
  expect(screen.getByText(AWAY)).toBeOnTheScreen();
  expect(button('Add a folder')).toBeNull();
});

test('away from home, a first folder is not offered either', async () => {
  await openFromAway(<SourcesScreen />, { sources: [] });
  expect(button('Movies')).toBeNull();
});

test('back at home, a folder can be added again', async () => {
  const { services, moveTo } = await openFromAway(<SourcesScreen />);
  await act(() => services.pairing.refreshServer());
  await moveTo(HOME_URL);
  expect(await screen.findByText('Add a folder')).toBeOnTheScreen();
});

test('behind a proxy, the phone learns from the server that it is away', async () => {
  const server = createFakeServer();
  server.route('GET /server', 'public', ({ now }) => ({
    ...describeServer(server.state, now),
    isAway: true,
  }));
  await renderWithServices(<SourcesScreen />, { server });
  expect(await screen.findByText(AWAY)).toBeOnTheScreen();
});

test("away from home, a folder's menu says why its path is fixed", async () => {
  await openFromAway(<SourcesScreen />);
  await tap('More for Movies');
  expect(button(/^Change path.*at home/)).toBeDisabled();
});

test('away from home, a removed folder is not offered again', async () => {
  const removed = makeSource({ path: '/media/TV', removedAt: new Date() });
  await openFromAway(<SourcesScreen />, { removedSources: [removed] });
  await screen.findByRole('button', { name: 'Erase: TV' });
  expect(button('Add again: TV')).toBeNull();
});

test('away from home, the form for a subscription says first what it takes', async () => {
  await openFromAway(<SubscriptionsScreen route={{}} />);
  await tap('Add a playlist');
  expect(screen.getByText(/must be on the internet/)).toBeOnTheScreen();
});

test('away from home, the relay cannot be changed', async () => {
  await openFromAway(<RemoteAccessPanel />);
  expect(screen.getByText('Change it at home.')).toBeOnTheScreen();
  expect(button(/^Relay/)).toBeNull();
});
