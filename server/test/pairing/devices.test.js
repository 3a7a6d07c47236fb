import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { startTestServer } from '../support/testServer';
import { bodyOf, findDevice } from './support';

let server;

before(async () => (server = await startTestServer()));
after(() => server.stop());

const rename = ({ id }, name) => server.owner.patch(`/devices/${id}`, { name });

test('the owner renames a device', async () => {
  await server.pairPhone('SM-X200');
  const device = await findDevice(server, 'SM-X200');
  await bodyOf(rename(device, " Kit's tablet "));
  assert.equal((await findDevice(server, "Kit's tablet")).id, device.id);
});

test('a device cannot be given an empty name', async () => {
  await rename(await findDevice(server, "Owner's phone"), ' ').expect(400);
});

test('a device that was signed out cannot be renamed', async () => {
  await rename({ id: randomUUID() }, 'Gone').expect(404);
});

test('a device shows who last used it after their profile has closed', async () => {
  const phone = await server.addViewer({ name: 'Sam' });
  await phone.delete('/session').expect(204);
  assert.equal((await findDevice(server, 'Test phone')).lastProfileName, 'Sam');
});
