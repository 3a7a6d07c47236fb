import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  identityOf,
  typedAddress,
  withoutSecrets,
} from '../../src/fetching/addresses';
import { isInsideHome, isPublicAddress } from '../../src/http/homeNetwork';

// Only the check is called here. Nothing connects to any of these.
const NOT_PUBLIC = {
  'this computer': ['127.0.0.1', '127.8.8.8', '0.0.0.0', '::1', '::'],
  'a home network': ['10.0.0.7', '172.20.1.1', '192.168.1.1', 'fd12::1'],
  'a local link': ['169.254.10.20', 'fe80::1'],
  "a provider's or a VPN's inner network": ['100.64.3.3'],
  'a group': ['224.0.0.251', '255.255.255.255', 'ff02::fb'],
  'a home network, wrapped in IPv6': [
    '::ffff:192.168.1.1',
    '::c0a8:101',
    '64:ff9b::c0a8:101',
    '2002:c0a8:101::1',
  ],
};

for (const [place, addresses] of Object.entries(NOT_PUBLIC)) {
  test(`an address of ${place} is not public`, () => {
    assert.deepEqual(
      addresses.filter(address => isPublicAddress(address, [])),
      [],
    );
  });
}

test('an address on the internet is public', () => {
  assert.ok(
    ['93.184.1.1', '2a00:1234::1'].every(address =>
      isPublicAddress(address, []),
    ),
  );
});

test('a device at home is not public for having a global IPv6 address', () => {
  assert.equal(isPublicAddress('2a00:1234::9', ['2a00:1234::1/64']), false);
});

test('an address is understood as people type and paste it', () => {
  const meant = {
    ' example.org/feed \n': 'https://example.org/feed',
    'feed://example.org/feed': 'https://example.org/feed',
    'feed:http://example.org/feed': 'http://example.org/feed',
    'nas:8000/feed': 'http://nas:8000/feed',
    'HTTP://Example.org/a b': 'http://example.org/a%20b',
  };
  assert.deepEqual(Object.keys(meant).map(typedAddress), Object.values(meant));
});

test('an address that is not on the web is refused', () => {
  for (const address of [
    'file:///media/feed.xml',
    '/media/feed.xml',
    'C:\\feed.xml',
    'ftp://example.org/feed',
  ]) {
    assert.throws(() => typedAddress(address), /start with http/);
  }
});

test("the home's own IPv6 network and a private VPN are inside the home", () => {
  for (const address of ['192.168.1.9', 'fd12::1', '2a02:1::9', '100.64.3.3']) {
    assert.ok(isInsideHome(address, ['2a02:1::5/64']), address);
  }
});

test("tunnels and a rented host's neighbours are outside the home", () => {
  for (const address of ['64:ff9b::b00:2', '2002:b00:2::1', '11.0.0.2']) {
    assert.ok(!isInsideHome(address, ['11.0.0.1/24']), address);
  }
});

test('other spellings of an address are the same source', () => {
  assert.equal(
    identityOf('http://me:pw@www.example.org/feed/#top'),
    identityOf('https://example.org/feed'),
  );
});

test('a shown address has no password, wherever it stood', () => {
  const shown = {
    'http://me:pw@example.org/feed': 'http://example.org/feed',
    'http://example.org/get.php?username=me&password=pw':
      'http://example.org/get.php?…',
    'http://example.org/live/me/pw/12.ts': 'http://example.org/live/…/12.ts',
  };
  assert.deepEqual(
    Object.keys(shown).map(withoutSecrets),
    Object.values(shown),
  );
});
