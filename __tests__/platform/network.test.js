import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/platform/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const report = state =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, ...state });

test('the phone never polls an outside address to test the network', () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('the network counts as cellular until the phone has said', () => {
  expect(createNetwork().current().isCellular).toBe(true);
});

test('a home whose internet is down is still connected', () => {
  const network = createNetwork();
  report({ type: 'wifi', isInternetReachable: false });
  expect(network.current()).toEqual({ isConnected: true, isCellular: false });
});

test('a network that the library cannot name is tried, but not for downloads', () => {
  const network = createNetwork();
  report({ type: 'unknown', isConnected: false });
  expect(network.current()).toEqual({ isConnected: true, isCellular: true });
});

test('airplane mode is no connection', () => {
  const network = createNetwork();
  report({ type: 'none', isConnected: false });
  expect(network.current().isConnected).toBe(false);
});

test('a VPN over mobile data counts as cellular', () => {
  const network = createNetwork();
  report({ type: 'wifi' });
  report({ type: 'vpn', details: { isConnectionExpensive: true } });
  expect(network.current().isCellular).toBe(true);
});

test('a change of signal strength wakes no listener', () => {
  const listener = jest.fn();
  const network = createNetwork();
  report({ type: 'wifi', details: { strength: 80 } });
  network.subscribe(listener);
  report({ type: 'wifi', details: { strength: 60 } });
  expect(listener).not.toHaveBeenCalled();
});
