import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, beforeEach, describe, test } from 'node:test';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { LOGO_SYMBOLS } from '../../../contract/logos';
import { BLUE, plain, RED, shows, sizeOf, vastJpeg } from '../artwork/pictures';
import { backUp, restore } from '../backup/support';
import { addSource, findItem } from '../support/library';
import { makeClip } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const POPCORN = { symbol: 'popcorn', color: 'teal' };
const TEAL = [0x1f, 0x6f, 0x69];
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

let server;
let owner;
let film;
let blueBanner;

before(async () => {
  const folder = scratchFolder();
  for (const title of ['Tram', 'Ferry', 'Barge', 'Canoe']) {
    await makeClip(path.join(folder, `${title}.mp4`), { durationSec: 20 });
  }
  await plain(RED).toFile(path.join(folder, 'Tram.jpg'));
  blueBanner = await plain(BLUE, 900, 300).png().toBuffer();
  server = await startTestServer();
  ({ owner } = server);
  await addSource(owner, 'movies', folder);
  film = await findItem(owner, 'movie', 'Tram');
});
beforeEach(() => server.db.run(sql`delete from channels`));
after(() => server.stop());

const read = async (address, phone = owner) =>
  (await phone.get(address).expect(200)).body;
const post = logo => owner.post('/channels', { name: 'Films', logo });
const upload = ({ id }, bytes) =>
  owner.put(`/channels/${id}/logo`).type('image/png').send(bytes);
const change = ({ id }, fields) =>
  owner.patch(`/channels/${id}`, fields).expect(200);
const current = ({ id }, phone) => read(`/channels/${id}`, phone);
const pictureOf = async channel =>
  read((await current(channel)).logoUrl, server.stranger);

async function addChannel(logo) {
  return current((await post(logo).expect(201)).body);
}

async function addChannelWithUpload() {
  const channel = await addChannel();
  await upload(channel, blueBanner).expect(204);
  return current(channel);
}

describe('a symbol', () => {
  test('shows in the list, the guide and the player', async () => {
    const { id, logoUrl } = await addChannel(POPCORN);
    const shown = [
      (await read('/channels')).items[0],
      (await read('/channels/guide')).items[0],
      (await read(`/channels/${id}/airing`)).channel,
    ];
    assert.deepEqual(
      shown.map(channel => [channel.logo, channel.logoUrl]),
      Array(3).fill([POPCORN, logoUrl]),
    );
  });

  test('can be had as a PNG in its colour', async () => {
    const { logoUrl } = await addChannel(POPCORN);
    const { body } = await server.stranger
      .get(logoUrl)
      .expect('Content-Type', 'image/png');
    assert.ok(await shows(body, TEAL, { down: 0.95, tolerance: 20 }));
  });

  test('is drawn unlike every other', async () => {
    const channel = await addChannel();
    const pictures = new Set();
    for (const symbol of Object.keys(LOGO_SYMBOLS)) {
      await change(channel, { logo: { ...POPCORN, symbol } });
      pictures.add((await pictureOf(channel)).toString('base64'));
    }
    assert.equal(pictures.size, Object.keys(LOGO_SYMBOLS).length);
  });

  test('is refused if the server does not know it', () =>
    post({ ...POPCORN, symbol: 'dragon' }).expect(400, /one of the symbols/));
});

describe("an item's picture", () => {
  test('can be chosen for a channel that is being made', async () => {
    const channel = await addChannel({ itemId: film.id });
    assert.ok(await shows(await pictureOf(channel), RED));
  });

  test('is refused if the item has gone, and no channel is made', async () => {
    await post({ itemId: UNKNOWN_ID }).expect(422, /Choose another/);
    assert.deepEqual((await read('/channels')).items, []);
  });
});

describe('an upload', () => {
  test('is fitted whole into a small square', async () => {
    const picture = await pictureOf(await addChannelWithUpload());
    assert.deepEqual(await sizeOf(picture), [256, 256]);
    assert.ok(await shows(picture, BLUE));
    assert.equal((await sharp(picture).stats()).isOpaque, false);
  });

  test('works from the console', async () => {
    const { id } = await addChannel();
    await server.desk
      .put(`/channels/${id}/logo`)
      .type('application/octet-stream')
      .send(blueBanner)
      .expect(204);
    const [{ logoUrl }] = await read('/channels', server.desk);
    assert.ok(
      await shows(await read(logoUrl.replace('/api', ''), server.desk), BLUE),
    );
  });

  test('that is no picture is refused, and the old logo stays', async () => {
    const channel = await addChannel(POPCORN);
    await upload(channel, Buffer.from('<svg/>')).expect(422, /not a JPEG, PNG/);
    assert.deepEqual((await current(channel)).logo, POPCORN);
  });

  test('that is empty is refused', async () => {
    await upload(await addChannel(), '').expect(422, /Send a picture/);
  });

  test('of too many pixels is refused', async () => {
    await upload(await addChannel(), await vastJpeg()).expect(422, /pixels/);
  });

  test('of too many bytes is refused', async () => {
    const huge = Buffer.alloc(41 * 1024 ** 2);
    await upload(await addChannel(), huge).expect(413, /up to 40 MB/);
  });

  test('for a deleted channel is refused', () =>
    upload({ id: UNKNOWN_ID }, blueBanner).expect(404));
});

describe('a logo', () => {
  test('outlasts a PUT from an app that knows nothing of logos', async () => {
    const channel = await addChannel(POPCORN);
    await owner
      .put(`/channels/${channel.id}`, { name: 'Movies', rules: {} })
      .expect(200);
    assert.deepEqual((await current(channel)).logo, POPCORN);
  });

  test('outlasts a PUT of the channel just as it was read', async () => {
    const channel = await addChannelWithUpload();
    await owner.put(`/channels/${channel.id}`, channel).expect(200);
    assert.ok(await shows(await pictureOf(channel), BLUE));
  });

  test('can be taken away', async () => {
    const channel = await addChannelWithUpload();
    await change(channel, { logo: null });
    assert.equal((await current(channel)).logoUrl, null);
  });

  test('changes without reshuffling the schedule', async () => {
    const channel = await addChannel();
    const from = new Date(server.clock.now().getTime() + 600_000).toISOString();
    const slots = async () =>
      (await read(`/channels/${channel.id}/guide?from=${from}`)).slots;
    const earlier = await slots();
    await change(channel, { logo: POPCORN });
    assert.deepEqual(await slots(), earlier);
  });

  test('gets a new address when it changes, so no phone shows the old one', async () => {
    const channel = await addChannel(POPCORN);
    await upload(channel, blueBanner).expect(204);
    assert.notEqual((await current(channel)).logoUrl, channel.logoUrl);
  });

  test('is refused to a profile that may no longer see the channel', async () => {
    const viewer = await server.addViewer();
    const { logoUrl } = await current(await addChannel(POPCORN), viewer);
    await owner
      .patch(`/profiles/${viewer.profile.id}`, { sourceIds: [] })
      .expect(200);
    await server.stranger.get(logoUrl).expect(404);
  });

  test('goes with its channel', async () => {
    const { id, logoUrl } = await addChannelWithUpload();
    await owner.delete(`/channels/${id}`).expect(204);
    await server.stranger.get(logoUrl).expect(404);
  });

  test('comes back with a backup', async () => {
    const { id, logoUrl } = await addChannelWithUpload();
    const file = await backUp(server);
    await owner.delete(`/channels/${id}/logo`).expect(204);
    await restore(server, file);
    for (const phone of await read('/devices', server.desk)) {
      await server.desk.post(`/devices/${phone.id}/confirmation`).expect(204);
    }
    assert.ok(await shows(await read(logoUrl, server.stranger), BLUE));
  });
});
