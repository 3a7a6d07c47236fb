import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/testServer';

describe('who may use the console', () => {
  let server;
  let desk;

  before(async () => {
    server = await startTestServer({
      trustedOrigins: ['http://localhost:5173'],
    });
    desk = createPhone(server.consoleUrl, { token: server.desk.token });
  });
  after(() => server.stop());

  const tapToPair = () =>
    server.stranger.post('/pair', { deviceName: 'Guest' });

  const refused = {
    'a name that was pointed at loopback': { Host: 'rebound.example' },
    'a name that only starts like loopback': { Host: '127.0.0.1.example' },
    "the computer's name at home": { Host: 'den.local' },
    "another site's page": { Origin: 'https://site.example' },
    'a page that the API trusts': { Origin: 'http://localhost:5173' },
    'a sandboxed page': { Origin: 'null' },
    "another site's link or picture": { 'Sec-Fetch-Site': 'cross-site' },
    'a page on another local port': { 'Sec-Fetch-Site': 'same-site' },
    'the relay': { Via: '1.1 relay' },
    'a reverse proxy': { 'X-Forwarded-For': '127.0.0.1' },
  };
  for (const [who, headers] of Object.entries(refused)) {
    it(`refuses ${who}`, async () => {
      await desk.get('/').set(headers).expect(403);
      await desk.get('/api/folders').set(headers).expect(403);
      await desk.post('/api/invitations').set(headers).expect(403);
      await tapToPair().expect(403);
    });
  }

  for (const Host of ['localhost:9000', '127.0.0.1:9000', '[::1]:9000']) {
    it(`works through an SSH tunnel that starts at ${Host}`, async () => {
      await desk
        .post('/api/scan')
        .set({
          Host,
          Origin: `http://${Host}`,
          'Sec-Fetch-Site': 'same-origin',
        })
        .expect(200);
    });
  }

  it('cannot be framed, and runs only its own scripts', async () => {
    const { headers } = await desk.get('/').expect(200);
    const policy = headers['content-security-policy'].split('; ');
    for (const rule of [
      "default-src 'none'",
      "script-src 'self'",
      "frame-ancestors 'none'",
    ]) {
      assert.ok(policy.includes(rule), rule);
    }
  });

  it('never opens pairing for a GET', async () => {
    await desk.get('/').expect(200);
    await desk.get('/api/overview').expect(200);
    await desk.get('/api/devices').expect(200);
    await desk.get('/api/invitations').expect(404);
    await tapToPair().expect(403);
  });

  it("is not on the API's port, even for the owner", async () => {
    for (const route of ['/', '/main.js', '/overview', '/api/overview']) {
      await server.owner.get(route).expect(404);
    }
    await server.owner.post('/invitations').expect(404);
    await server.owner.post('/api/invitations').expect(404);
  });

  it("leaves out the routes that are a phone's own", async () => {
    await desk.post('/api/pair', { deviceName: 'Desk' }).expect(403);
    await desk.post('/api/server/proof', { nonce: 'n' }).expect(403);
    await desk.post('/api/profiles', { name: 'Desk' }).expect(403);
  });

  it('serves none of the project beyond its page', async () => {
    for (const route of [
      '/app/createServices',
      '/contract/pairing',
      '/fonts/..%2f..%2fpackage.json',
    ]) {
      await desk.get(route).expect(404);
    }
  });
});
