import { pairingLink } from '../../contract/pairing';
import {
  baseOfFound,
  basesFor,
  readPairingLink,
  typedFormOf,
} from '../../src/lib/serverAddress';

test.each([
  ['192.168.1.20', ['http://192.168.1.20:7340/', 'http://192.168.1.20/']],
  [' Den-PC.local:9000\n', ['http://den-pc.local:9000/']],
  ['HTTP://den:9000/?from=chat#top', ['http://den:9000/']],
  ['https://media.example.org/porch', ['https://media.example.org/porch/']],
  ['relay.example.org', ['https://relay.example.org/']],
  ['relay.example.org:8443', ['https://relay.example.org:8443/']],
  ['den.example.org:7340', ['http://den.example.org:7340/']],
  ['den.fritz.box', ['http://den.fritz.box:7340/', 'http://den.fritz.box/']],
  ['relay.example.org/h/AbC', ['https://relay.example.org/h/AbC/']],
  ['http://relay.test:81/h/abc/', ['http://relay.test:81/h/abc/']],
  ['[fd00::2]:7340', ['http://[fd00::2]:7340/']],
])('typing %j tries %j', (text, bases) => {
  expect(basesFor(text)).toEqual(bases);
});

test.each(['', 'den pc', 'den:99999', 'ftp://den', 'http://me:pw@den', 'den:'])(
  '%j is no address',
  text => expect(basesFor(text)).toEqual([]),
);

test.each([
  ['https://relay.example.org', 'relay.example.org'],
  ['http://192.168.1.20:7340/', '192.168.1.20:7340'],
  ['https://203.0.113.9', 'https://203.0.113.9'],
])('%s is shown for typing as %s', (address, typed) => {
  expect(typedFormOf(address)).toBe(typed);
});

test('a discovered IPv6 host gets its brackets', () => {
  expect(baseOfFound({ host: 'fd00::2', port: 1 })).toBe('http://[fd00::2]:1/');
});

test('a pairing link gives back the address and code that it was made from', () => {
  const address = 'https://relay.test/h/abc/';
  expect(readPairingLink(pairingLink({ address, code: 'K7M2QX' }))).toEqual({
    base: address,
    code: 'K7M2QX',
  });
});

test.each([
  'porchlight://item?address=den',
  'porchlight://pair?code=K7M2QX',
  'porchlight://pair?address=file%3A%2F%2F%2Fetc',
])('%s is no pairing link', link => expect(readPairingLink(link)).toBeNull());
