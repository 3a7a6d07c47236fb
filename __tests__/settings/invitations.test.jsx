import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { inviteDevice } from '../../src/api/invitations';
import SettingsScreen from '../../src/screens/SettingsScreen';
import { createTestServices } from '../../test/app/createTestServices';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { renderWithServices } from '../../test/app/renderWithServices';

const NEXT_CHECK = { timeout: 8000 };

async function openFromSettings(label) {
  const phone = await renderWithServices(<SettingsScreen />);
  await tap(label);
  return phone;
}

async function tapInOnAnotherPhone(server) {
  await screen.findByRole('button', { name: 'Share as a link' });
  const { services } = await createTestServices({ server, profile: null });
  return services.session.get().profiles.map(({ name }) => name);
}

async function tickOnlySam() {
  await tap('All profiles', 'switch');
  await tap('Sam', 'checkbox');
}

async function tieToSam() {
  await tap('The device sees, All profiles');
  await tickOnlySam();
  await tap('Use these profiles');
  await screen.findByRole('button', { name: 'The device sees, Only Sam' });
}

test('the sheet says when a phone has joined, and puts its code away', async () => {
  const { server } = await openFromSettings('Add a device');
  await tapInOnAnotherPhone(server);
  await screen.findByText('Test phone has joined', {}, NEXT_CHECK);
  expect(screen.queryByLabelText('QR code for pairing')).toBeNull();
});

test('a phone that taps in sees only the chosen profiles', async () => {
  const { server } = await openFromSettings('Add a device');
  await tieToSam();
  expect(await tapInOnAnotherPhone(server)).toEqual(['Sam']);
});

test('choosing no profile at all is refused', async () => {
  await openFromSettings('Invite someone away');
  await tap('All profiles', 'switch');
  await tap('Make link');
  expect(screen.getByText('Choose at least one profile.')).toBeOnTheScreen();
});

test('reconnecting with the sheet open invites nobody else', async () => {
  const { server, services } = await openFromSettings('Add a device');
  await tapInOnAnotherPhone(server);
  await act(() => services.views.invalidate());
  expect(server.state).toMatchObject({
    isPairingOpen: false,
    pairingCodes: [],
  });
});

test('inviting again after a code has run out keeps its profiles', async () => {
  const { server, services } = await openFromSettings('Add a device');
  await tieToSam();
  server.state.pairingCodes = [];
  await act(() => services.views.invalidate());
  await tap('Invite again');
  expect(await tapInOnAnotherPhone(server)).toEqual(['Sam']);
});

describe('a link for someone away', () => {
  async function makeLink() {
    const phone = await openFromSettings('Invite someone away');
    await fill('Who it is for', 'Grandma');
    await tickOnlySam();
    await tap('Make link');
    await screen.findByRole('button', { name: 'Share as a link' });
    return phone;
  }

  test('opens no tap window at home', async () => {
    const { server } = await makeLink();
    expect(server.state.isPairingOpen).toBe(false);
  });

  test('is shared, and leads the phone that opens it to the chosen profiles', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const { server } = await makeLink();
    await tap('Share as a link');
    screen.unmount();

    const { platform } = await renderApp({ server, isPaired: false });
    await act(async () => platform.links.open(share.mock.lastCall[0].message));
    await tap('Connect to server');
    await screen.findByText('Sam');
    expect(screen.queryByText('Robin')).toBeNull();
  });

  test('is withdrawn in the list of devices', async () => {
    const { server, services } = await renderWithServices(<SettingsScreen />);
    await inviteDevice(services.client, { isForAway: true, label: 'Grandma' });
    await tap('Connected devices');
    await tap('Withdraw Link for Grandma');
    await tap('Withdraw invitation');
    await waitFor(() =>
      expect(screen.queryByText('Link for Grandma')).toBeNull(),
    );
    expect(server.state.pairingCodes).toEqual([]);
  });
});
