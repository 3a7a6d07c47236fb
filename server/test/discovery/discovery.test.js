import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { it } from 'node:test';
import { projectPath } from '../../src/core/projectPath';

const OWN_NETWORK = ['--net', '--map-root-user'];

const WIRE_UP = `
  ip link add lan type veth peer name switch
  ip address add 192.168.77.2/24 dev lan
  for link in lan switch; do ip link set $link up; done
  ip route add default dev lan
  exec "$@"`;

const canMakeNetwork =
  spawnSync('unshare', [...OWN_NETWORK, 'ip', 'link']).status === 0;
const skip = !canMakeNetwork && 'needs Linux network namespaces and iproute2';

it(
  "a phone on the same network finds the server's address and name",
  { skip },
  () => {
    const output = execFileSync(
      'unshare',
      [
        ...OWN_NETWORK,
        ...['sh', '-ec', WIRE_UP, 'sh', process.execPath],
        projectPath('dev/run.js'),
        projectPath('server/test/discovery/browseInNamespace.js'),
        ...['0f8c2d11', 'Küche PC', '7340'],
      ],
      { timeout: 120_000 },
    );

    assert.deepEqual(JSON.parse(output), {
      host: '192.168.77.2',
      port: 7340,
      txt: ['id=0f8c2d11', 'name=Küche PC'],
    });
  },
);
