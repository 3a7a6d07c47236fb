import assert from 'node:assert/strict';
import os from 'node:os';
import { test } from 'node:test';
import { reachableHosts } from '../../src/http/homeNetwork';

test("the home network's address comes before those of a VPN and of WSL", t => {
  const at = address => [{ address, family: 'IPv4', internal: false }];
  t.mock.method(os, 'networkInterfaces', () => ({
    Tailscale: at('100.101.102.103'),
    'vEthernet (WSL)': at('172.24.16.1'),
    'Wi-Fi': at('192.168.1.20'),
  }));
  assert.equal(reachableHosts('0.0.0.0')[0], '192.168.1.20');
});
