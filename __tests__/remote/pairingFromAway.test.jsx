import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fakeServer';
import { RELAY_URL } from '../../test/app/createTestServices';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const CODE = 'K7M2QX';
const NO_SUCH_CODE = 'No server on this relay has that code.';

const relay = {
  handle({ path, body }) {
    if (path === '/server') {
      return { status: 200, body: { isRelay: true } };
    }
    return body.code === CODE
      ? { status: 200, body: { remoteId: 'den' } }
      : { status: 403, body: { message: NO_SUCH_CODE } };
  },
};

async function enterRelayAddress() {
  const server = createFakeServer({ pairingCodes: [CODE] });
  const { hosts, services } = await renderApp({ server, isPaired: false });
  hosts.clear();
  hosts.set(RELAY_URL, server).set('https://relay.test/', relay);
  await tap('Enter address');
  await fill('Server address', 'relay.test');
  await tap('Connect');
  await screen.findByText('Enter a pairing code');
  return services;
}

test("a relay's address asks for a code, and the code finds the server", async () => {
  const { transport } = await enterRelayAddress();
  await fill('Pairing code', CODE);
  await screen.findByText('Robin');
  expect(transport.get()).toEqual({ link: 'remote', base: RELAY_URL });
});

test('a code that no server on the relay knows says so', async () => {
  await enterRelayAddress();
  await fill('Pairing code', 'AAAAAA');
  expect(await screen.findByText(NO_SUCH_CODE)).toBeOnTheScreen();
});
