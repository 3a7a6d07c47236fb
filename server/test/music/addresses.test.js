import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import sql from 'sql-template-tag';
import { MAX_QUEUE_LENGTH } from '../../../contract/music';
import { addSource, findItem, untilEnriched } from '../support/library';
import { inspect, makeMedia, makeTrack } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const DEVICE = {
  containers: ['mp3', 'mp4', 'flac'],
  audio: ['mp3', 'aac', 'flac'],
};
const PLAYED = ['mp3', 'flac', 'm4a'];
const CONVERTED = ['ogg', 'opus', 'wav', 'aiff'];
const folder = scratchFolder();
const at = name => path.join(folder, name);
let server;

before(async () => {
  await Promise.all([
    ...[...PLAYED, ...CONVERTED].map(title =>
      makeTrack(at(`${title}.${title}`), { title }),
    ),
    makeTrack(at('Untouched.mp3')),
    makeMedia(at('Misnamed.flac'), '-f lavfi -i sine=d=1 -c:a flac -f ogg'),
    makeMedia(at('Lossless.m4a'), '-f lavfi -i anoisesrc=d=1 -c:a alac'),
    makeMedia(at('Hush.m4a'), '-f lavfi -i anullsrc=d=1 -c:a alac'),
  ]);
  server = await startTestServer();
  await addSource(server.owner, 'music', folder);
  // The work that follows a scan must not probe tracks either.
  await untilEnriched(server.owner);
});
after(() => server.stop());

async function addressOf(title, phone = server.owner) {
  const { id } = await findItem(server.owner, 'track', title);
  const request = { itemIds: [id], device: DEVICE };
  const { body } = await phone.post('/music/addresses', request).expect(200);
  const [{ url }] = body.addresses;
  return url && new URL(url, server.url).href;
}

const codecAt = async address => (await inspect(address)).streams[0].codec_name;

test('a track gets its address without being probed', async () => {
  assert.ok(await addressOf('Untouched'));
  const file = await server.db.one(
    sql`select probe from files where path = 'Untouched.mp3'`,
  );
  assert.equal(file.probe, null);
});

for (const format of PLAYED) {
  test(`a .${format} file that the phone plays is sent as it is, in ranges`, async () => {
    const headers = { Range: 'bytes=100-' };
    const response = await fetch(await addressOf(format), { headers });
    const file = await fs.readFile(at(`${format}.${format}`));
    assert.deepEqual(
      Buffer.from(await response.arrayBuffer()),
      file.subarray(100),
    );
  });
}

for (const format of PLAYED) {
  test(`a .${format} file plays without waiting for a probe`, async () => {
    const response = await fetch(await addressOf(format), { method: 'HEAD' });
    const file = await server.db.one(
      sql`select probe from files where path = ${`${format}.${format}`}`,
    );
    assert.match(response.headers.get('content-type'), /^audio\//);
    assert.equal(file.probe, null);
  });
}

for (const format of CONVERTED) {
  test(`a .${format} file that the phone can't play is converted`, async () => {
    assert.equal(await codecAt(await addressOf(format)), 'aac');
  });
}

test('Apple Lossless is told from AAC by its density', async () => {
  assert.equal(await codecAt(await addressOf('Lossless')), 'aac');
});

test('a wrong guess is refused, and the next address is right', async () => {
  assert.equal((await fetch(await addressOf('Hush'))).status, 409);
  assert.equal(await codecAt(await addressOf('Hush')), 'aac');
});

test('a file that is not what its name says is not sent as it is', async () => {
  assert.equal((await fetch(await addressOf('Misnamed'))).status, 409);
});

test('the redirect is relative, so that it works through the relay', async () => {
  const { headers } = await fetch(await addressOf('mp3'), {
    redirect: 'manual',
  });
  assert.match(headers.get('location'), /^(\.\.\/){3}media\//);
});

test('a profile that may not see a track gets no address for it', async () => {
  const guest = await server.addViewer({ sourceIds: [] });
  assert.equal(await addressOf('mp3', guest), null);
});

test('a queue past the limit is refused', async () => {
  const { id } = await findItem(server.owner, 'track', 'mp3');
  const itemIds = Array(MAX_QUEUE_LENGTH + 1).fill(id);
  await server.owner.post('/music/addresses', { itemIds }).expect(400);
});
