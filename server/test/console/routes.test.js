import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { pairingLink } from '../../../contract/pairing';
import { findItem, untilIndexed } from '../support/library';
import { makeClip } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const poster = background =>
  sharp({ create: { width: 40, height: 60, channels: 3, background } }).png();

describe("the console's routes", () => {
  let server;
  let desk;
  let movie;

  before(async () => {
    const folder = scratchFolder();
    await makeClip(path.join(folder, 'Café (2001)/Café (2001).mp4'));
    await poster('blue').toFile(path.join(folder, 'Café (2001)/poster.png'));
    server = await startTestServer();
    desk = server.desk;
    await desk.post('/sources', { type: 'movies', path: folder }).expect(201);
    await untilIndexed(desk);
    movie = await findItem(server.owner, 'movie', 'Café');
  });
  after(() => server.stop());

  const ask = async route => (await desk.get(route).expect(200)).body;
  const invite = async () => (await desk.post('/invitations').expect(201)).body;
  const pair = code =>
    server.stranger.post('/pair', { deviceName: 'Tablet', code });
  const upload = bytes =>
    desk
      .put(`/items/${movie.id}/artwork/primary`)
      .type('application/octet-stream')
      .send(bytes);

  async function shownPoster() {
    const { url, isChosen } = (await ask(`/items/${movie.id}`)).pictures
      .primary;
    const { body } = await desk.get(url.replace('/api', '')).expect(200);
    const { dominant } = await sharp(body).stats();
    return { color: dominant.r > dominant.b ? 'red' : 'blue', isChosen };
  }

  it('lets one phone in with a tap after an invitation', async () => {
    await invite();
    await pair().expect(201);
    await pair().expect(403);
  });

  it('gives a code that pairs', async () => {
    const { code } = await invite();
    await pair(code).expect(201);
  });

  it("puts the API's address and the code in the QR code", async () => {
    const { code, qrCodeUrl } = await invite();
    const link = pairingLink({ address: server.url, code });
    assert.equal(qrCodeUrl, await QRCode.toDataURL(link, { scale: 10 }));
  });

  it('signs a lost phone out', async () => {
    const phone = await server.pairPhone('Lost');
    const { id } = (await ask('/devices')).find(({ name }) => name === 'Lost');
    await desk.delete(`/devices/${id}`).expect(204);
    await phone.get('/profiles').expect(401);
  });

  it('holds input to the same rules as the API', async () => {
    const { body } = await desk.patch('/server', { name: ' ' }).expect(400);
    assert.equal(body.message, 'Enter a name.');
  });

  it('lets in an owner who is locked out, with a new PIN', async () => {
    const phone = await server.addViewer({
      name: 'Alex',
      isOwner: true,
      pin: '1111',
    });
    const tryPin = pin =>
      phone.post(`/profiles/${phone.profile.id}/session`, { pin });
    for (let count = 0; count < 5; count += 1) {
      await tryPin('0000').expect(403);
    }
    await tryPin('1111').expect(429);

    await desk
      .patch(`/profiles/${phone.profile.id}`, { pin: '2222' })
      .expect(200);
    await tryPin('2222').expect(200);
  });

  it('says who is playing what, and how', async () => {
    const { body } = await server.owner
      .post(`/playback/${movie.id}`, { quality: 'original' })
      .expect(200);
    await server.owner.get(body.url).expect(200);

    const [play] = (await ask('/now-playing')).plays;
    assert.deepEqual(
      [play.profileName, play.deviceName, play.item.title, play.method],
      ['Owner', "Owner's phone", 'Café', 'direct'],
    );
  });

  it('finds an item without its accents', async () => {
    const [found] = await ask('/items?q=cafe');
    assert.equal(found.id, movie.id);
  });

  it('offers the newest items before anything is typed', async () => {
    const [found] = await ask('/items');
    assert.equal(found.id, movie.id);
  });

  it("shows an uploaded poster until the owner goes back to the file's", async () => {
    await upload(await poster('red').toBuffer()).expect(204);
    assert.deepEqual(await shownPoster(), { color: 'red', isChosen: true });

    await desk.delete(`/items/${movie.id}/artwork/primary`).expect(204);
    assert.deepEqual(await shownPoster(), { color: 'blue', isChosen: false });
  });

  it('keeps the poster when an upload is no picture', async () => {
    await upload(Buffer.from('A shopping list')).expect(422);
    assert.deepEqual(await shownPoster(), { color: 'blue', isChosen: false });
  });
});
