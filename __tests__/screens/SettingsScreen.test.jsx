import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fakeServer';
import SettingsScreen from '../../src/screens/SettingsScreen';
import { themes } from '../../src/theme/themes';
import { HOME_URL, RELAY_URL } from '../../test/app/createTestServices';
import { tap } from '../../test/app/gestures';
import { renderWithServices } from '../../test/app/renderWithServices';

const openSettings = options => renderWithServices(<SettingsScreen />, options);

test('the server card follows how the server is reached', async () => {
  const server = createFakeServer();
  server.state.server.remoteUrl = RELAY_URL;
  const { hosts, services } = await openSettings({ server });
  expect(screen.getByText('Connected at home')).toBeOnTheScreen();

  hosts.delete(HOME_URL);
  hosts.set(RELAY_URL, server);
  await act(() => services.transport.confirm());
  expect(screen.getByText('Connected through your relay')).toBeOnTheScreen();
});

test('a theme applies at once', async () => {
  await openSettings();
  await tap('Lamplight', 'radio');
  expect(screen.getByText('Den PC')).toHaveStyle({
    color: themes.lamplight.colors.textMain,
  });
});

test('a chosen default quality is kept for the player', async () => {
  const { services } = await openSettings();
  await tap('Default quality, Auto');
  await tap('720p', 'radio');
  await screen.findByRole('button', { name: 'Default quality, 720p' });
  expect(services.settings.get().defaultQuality).toBe('720p');
});

test("a viewer sees none of the owner's panels", async () => {
  await openSettings({ profile: 'Sam' });
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('adding a device shows a code and lets one phone in with a tap', async () => {
  const { server } = await openSettings();
  await tap('Add a device');
  await screen.findByRole('button', { name: 'Share as a link' });
  expect(screen.getByText(server.state.pairingCodes[0])).toBeOnTheScreen();
  expect(server.state.isPairingOpen).toBe(true);
});

test('the owner signs out a lost phone', async () => {
  const { server } = await openSettings();
  server.state.devices.push({ id: 'lost', token: 'old', name: 'Old tablet' });
  await tap('Connected devices');
  await tap('Sign out Old tablet');
  await tap('Sign out device');
  await waitFor(() => expect(screen.queryByText('Old tablet')).toBeNull());
  expect(server.state.devices).toMatchObject([{ name: 'Test phone' }]);
});

test('declining to sign out changes nothing', async () => {
  const { services } = await openSettings();
  await tap('Sign out of this server');
  expect(
    screen.getByText(/removes every profile's downloads/),
  ).toBeOnTheScreen();
  await tap('Cancel');
  expect(services.session.get().profile.name).toBe('Robin');
});

test("a library's licence can be read", async () => {
  await openSettings();
  await tap('Licenses');
  await tap('axios, MIT');
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
