import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { pairingLink } from '../../contract/pairing';
import { refuse } from '../../dev/fake/refuse';
import { createFakeServer } from '../../dev/fakeServer';
import SettingsScreen from '../../src/screens/SettingsScreen';
import { HOME_URL, RELAY_URL } from '../../test/app/createTestServices';
import { fill, tap } from '../../test/app/gestures';
import { renderWithServices } from '../../test/app/renderWithServices';

const ON = {
  remoteAccess: true,
  relayUrl: 'https://relay.test',
  remoteUrl: RELAY_URL,
};
const PROBLEM = "Can't reach relay.test.";

function openSettings(serverSettings, options) {
  const server = createFakeServer();
  Object.assign(server.state.server, serverSettings);
  return renderWithServices(<SettingsScreen />, { server, ...options });
}

const theSwitch = () => screen.queryByRole('switch', { name: 'Remote access' });

async function sharedLink() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await tap('Add a device');
  await screen.findByRole('img', { name: 'QR code for pairing' });
  await tap('Share as a link');
  return share.mock.lastCall[0].message;
}

test('the first time, the switch asks for a relay, and the phone learns its way in', async () => {
  const { services } = await openSettings();
  await tap('Remote access', 'switch');
  await fill('Relay address', 'relay.test');
  await tap('Test and turn on');
  await screen.findByText('Paired phones can play from anywhere.');
  expect(services.session.get().server.remoteUrl).toBe(RELAY_URL);
});

test('before the first try, the owner can copy the id that the relay must list', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openSettings();
  await tap('Remote access', 'switch');
  await tap('Copy or share the remote ID');
  expect(share).toHaveBeenLastCalledWith({ message: 'den' });
});

test('testing an untouched address keeps the one that the console saved meanwhile', async () => {
  const { server } = await openSettings(ON);
  await tap(/^Relay/);
  server.state.server.relayUrl = 'https://new.test';
  await tap('Test and save');
  expect(server.state.server.relayUrl).toBe('https://new.test');
});

test('a failed test says what is wrong and leaves the switch off', async () => {
  const { server } = await openSettings({ relayUrl: ON.relayUrl });
  server.route('PATCH /server', () => refuse(422, PROBLEM));
  await tap('Remote access', 'switch');
  await screen.findByText(PROBLEM);
  expect(theSwitch()).not.toBeChecked();
});

test('a relay that is down shows under the switch', async () => {
  await openSettings({ ...ON, relayProblem: PROBLEM });
  expect(screen.getByText(PROBLEM)).toBeOnTheScreen();
  expect(theSwitch()).toBeChecked();
});

test('turning it off from away asks first', async () => {
  const { server, hosts, services } = await openSettings(ON);
  hosts.delete(HOME_URL);
  hosts.set(RELAY_URL, server);
  await act(() => services.transport.confirm());
  await tap('Remote access', 'switch');
  expect(server.state.server.remoteAccess).toBe(true);
  await tap('Turn off');
  await screen.findByText('Phones reach your server only at home.');
  expect(server.state.server.remoteAccess).toBe(false);
});

test('a viewer has no switch', async () => {
  await openSettings(ON, { profile: 'Sam' });
  expect(theSwitch()).toBeNull();
});

test.each([
  ['on', RELAY_URL, ON],
  ['off', HOME_URL, {}],
  ['down', HOME_URL, { ...ON, relayProblem: PROBLEM }],
])(
  'with remote access %s, a link leads to %s',
  async (_, address, settings) => {
    const { server } = await openSettings(settings);
    const link = await sharedLink();
    expect(link).toBe(
      pairingLink({ address, code: server.state.pairingCodes[0] }),
    );
  },
);
