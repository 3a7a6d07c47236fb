import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import range from 'lodash/range';
import { untilIndexed } from '../support/library';
import { inspect, makeTrack } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { addFilms, LONG_SEC } from './support/films';
import { ffmpegsOf, killAndOutwait } from './support/processes';

const TRACK_COUNT = 1500;

let server, films;

before(async () => {
  server = await startServerProcess();
  films = await addFilms(server);
});
after(() => server.stop());

async function killAndRestart() {
  await killAndOutwait(server);
  await server.switchOn();
}

test('killed while it prepares a download, it finishes the whole film', async () => {
  await films.askForLong().expect(200);
  await waitFor(() => ffmpegsOf(server).length > 0);

  await killAndRestart();

  const { url } = await films.untilLongIsPrepared();
  const { format } = await inspect(new URL(url, server.url).href);
  assert.equal(Math.round(format.duration), LONG_SEC);
});

test('killed during a transcode, it plays on from the same address', async () => {
  const hls = await films.playLong();
  await hls.segment(0);
  assert.equal(ffmpegsOf(server).length, 1);

  await killAndRestart();

  const { streams } = await inspect(await hls.save([hls.segments.length - 1]));
  assert.equal(streams[0].codec_name, 'h264');
});

test('killed while it sends a download, it sends the rest from the same address', async () => {
  const { body: offer } = await server.owner
    .post(`/downloads/${films.large.id}`, { quality: 'original' })
    .expect(200);
  const address = new URL(offer.url, server.url);
  const reader = (await fetch(address)).body.getReader();
  const { value: opening } = await reader.read();

  await killAndRestart();

  const rest = await fetch(address, {
    headers: { Range: `bytes=${opening.length}-`, 'If-Range': offer.etag },
  });
  const whole = Buffer.concat([opening, Buffer.from(await rest.arrayBuffer())]);
  assert.ok(whole.equals(await fs.readFile(films.largeFile)));
});

test('killed during a scan, it leaves no child and lists every file afterwards', async () => {
  const folder = scratchFolder();
  const tone = await makeTrack(path.join(scratchFolder(), 'tone.mp3'));
  for (const no of range(TRACK_COUNT)) {
    await fs.copyFile(tone, path.join(folder, `Song ${no}.mp3`));
  }
  const { owner } = server;
  await owner.post('/sources', { type: 'music', path: folder }).expect(201);
  await waitFor(
    async () => (await owner.get('/library?kind=track')).body.total,
  );

  await killAndRestart();

  await untilIndexed(owner);
  assert.equal(
    (await owner.get('/library?kind=track')).body.total,
    TRACK_COUNT,
  );
});
