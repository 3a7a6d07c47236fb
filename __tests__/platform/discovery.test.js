import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's own JavaScript runs here, on a mock of its native half.
const native = {
  scan: jest.fn(),
  stop: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
};
NativeModules.RNZeroconf = native;
const { discovery } = require('../../src/platform/discovery');

const DEN = {
  name: 'Den PC (2)',
  port: 7340,
  addresses: ['fe80::1', '192.0.2.7'],
  txt: { id: 'den', name: 'Den PC' },
};

let browser;
let stop;

beforeEach(() => {
  browser = { onFound: jest.fn(), onLost: jest.fn(), onDenied: jest.fn() };
  stop = discovery.browse(browser);
});
afterEach(() => stop());

test('the search is for Porchlight servers', () => {
  expect(native.scan.mock.lastCall.slice(1, 3)).toEqual(['porchlight', 'tcp']);
});

test('a server is found by its own name, at its IPv4 address', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', DEN);
  expect(browser.onFound).toHaveBeenCalledWith({
    id: 'den',
    name: 'Den PC',
    host: '192.0.2.7',
    port: 7340,
  });
});

test('a server that leaves is reported by its id', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', DEN);
  DeviceEventEmitter.emit('RNZeroconfRemove', { name: DEN.name });
  expect(browser.onLost).toHaveBeenCalledWith('den');
});

test('only the refusal of iOS counts as a denied permission', () => {
  DeviceEventEmitter.emit('RNZeroconfError', { domain: 'DNSSD', code: -65555 });
  DeviceEventEmitter.emit('RNZeroconfError', { domain: 'DNSSD', code: -65570 });
  expect(browser.onDenied).toHaveBeenCalledTimes(1);
});

test('nothing is reported once the search has stopped', () => {
  stop();
  DeviceEventEmitter.emit('RNZeroconfResolved', DEN);
  expect(browser.onFound).not.toHaveBeenCalled();
});

test('a permission check that fails is not taken for a refusal', async () => {
  native.checkLocalNetworkAccess.mockRejectedValue(new Error('No network'));
  expect(await discovery.checkAccess()).toBe('unknown');
});
