import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { createPhone } from '../support/phone';
import { OWNER_PIN, startTestServer } from '../support/testServer';

describe("the console's secret", () => {
  let server;

  before(async () => {
    server = await startTestServer();
  });
  after(() => server.stop());

  const secretFile = () => path.join(server.settings.dataDir, 'console-secret');
  const callerWith = token => createPhone(server.consoleUrl, { token });

  it("keeps another program from resetting the owner's PIN", async () => {
    const { profile } = server.owner;
    await callerWith(null)
      .patch(`/api/profiles/${profile.id}`, { pin: '0000' })
      .expect(403, /console-secret/);
    await server.openProfile(server.owner, profile, OWNER_PIN);
  });

  it('is needed however a route is spelled', async () => {
    for (const route of ['/api/devices', '/API/devices', '/api/devices/']) {
      await callerWith(null).get(route).expect(403);
    }
  });

  it("is not a phone's token, even the owner's", async () => {
    await callerWith(server.owner.token).get('/api/devices').expect(403);
  });

  it('lets a shell that can read the data folder invite a phone', async () => {
    const secret = await fs.readFile(secretFile(), 'utf8');
    await callerWith(secret).post('/api/pairing-codes').expect(201);
  });

  it('is carried in the address that the server prints', async () => {
    const { search } = new URL(server.consoleLink);
    await callerWith(null).get(`/api/devices${search}`).expect(200);
  });

  it(
    "can be read only by the server's account",
    { skip: process.platform === 'win32' && 'Windows has no file modes' },
    async () => {
      const { mode } = await fs.stat(secretFile());
      assert.equal(mode.toString(8).slice(-3), '600');
    },
  );

  it('stays the same after a restart', async () => {
    const { token } = server.desk;
    await server.restart();
    await callerWith(token).get('/api/devices').expect(200);
  });

  it('changes when its file is deleted', async () => {
    const { token } = server.desk;
    await fs.rm(secretFile());
    await server.restart();
    await callerWith(token).get('/api/devices').expect(403);
    await server.desk.get('/devices').expect(200);
  });

  it('lets nobody in when its file is empty', async () => {
    await fs.writeFile(secretFile(), '');
    await server.restart();
    await callerWith(null).get('/api/devices?secret=').expect(403);
  });
});
