import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { before, test } from 'node:test';
import { openHls } from '../streaming/support/hls';
import { subscribingHousehold } from '../subscriptions/support/household';
import { episode, rss } from '../subscriptions/support/rss';
import { inspect, makeClip, makeTrack } from '../support/media';
import { scratchFolder } from '../support/scratch';

const home = subscribingHousehold();
const MIDDLE = { headers: { Range: 'bytes=1000-1999' } };
let file;
let sound;

before(async () => {
  file = await makeTrack(
    path.join(scratchFolder(), 'episode.mp3'),
    {},
    { durationSec: 5 },
  );
  sound = await fs.readFile(file);
});

const withRanges = (request, response) =>
  response.sendFile(file, { dotfiles: 'allow' });

async function episodeServedBy(answer, fields) {
  home.site.serve('/1.mp3', answer);
  const subscription = await home.subscribe(
    'podcast',
    home.site.serve('/feed', rss(episode(1, fields))),
  );
  return (await home.childrenOf(subscription))[0];
}

const refusalToPlay = async ({ id }) =>
  (await home.owner.post(`/playback/${id}`).expect(422)).body.message;

test('an episode plays through the server as it is', async () => {
  const { url } = await home.play(await episodeServedBy(withRanges));
  assert.match(url, /^media\/.*\.mp3$/);
  assert.deepEqual(await home.bytesAt(url), sound);
});

test('a video episode is listed as one, and plays with its picture', async () => {
  const clip = await makeClip(path.join(scratchFolder(), 'episode.mp4'));
  const item = await episodeServedBy(await fs.readFile(clip), {
    type: 'video/mp4',
  });
  assert.equal(item.hasVideo, true);
  assert.equal((await home.play(item)).contentType, 'video/mp4');
});

test('an episode in a queue is not fetched until its turn', async () => {
  const { id } = await episodeServedBy(withRanges);
  const { body } = await home.owner.post('/music/addresses', { itemIds: [id] });
  assert.deepEqual(
    home.site.requests.map(request => request.path),
    ['/feed'],
  );
  assert.deepEqual(await home.bytesAt(body.addresses[0].url), sound);
});

test('a long episode arrives whole, though it is fetched in pieces', async () => {
  const long = await makeTrack(
    path.join(scratchFolder(), 'long.wav'),
    {},
    { durationSec: 200 },
  );
  const item = await episodeServedBy((request, response) =>
    response.sendFile(long, { dotfiles: 'allow' }),
  );
  const { url } = await home.play(item, {
    device: { containers: ['wav'], audio: ['pcm_s16le'] },
  });
  assert.ok((await home.bytesAt(url)).equals(await fs.readFile(long)));
});

test('a listener can skip into the middle of an episode', async () => {
  const { url } = await home.play(await episodeServedBy(withRanges));
  assert.deepEqual(await home.bytesAt(url, MIDDLE), sound.subarray(1000, 2000));
});

test('skipping works where the host sends only whole files', async () => {
  const { url } = await home.play(await episodeServedBy(sound));
  assert.deepEqual(await home.bytesAt(url, MIDDLE), sound.subarray(1000, 2000));
});

test('an episode plays whole where its host cuts other adverts into every answer', async () => {
  const { url } = await home.play(
    await episodeServedBy(async (request, response) => {
      const withAdvert = path.join(scratchFolder(), 'episode.mp3');
      await fs.writeFile(
        withAdvert,
        Buffer.concat([sound, Buffer.alloc(home.site.requests.length)]),
      );
      response.sendFile(withAdvert, { dotfiles: 'allow' });
    }),
  );
  assert.deepEqual((await home.bytesAt(url)).subarray(0, sound.length), sound);
});

test('an episode plays on when its host hangs up halfway', async () => {
  const { url } = await home.play(await episodeServedBy(withRanges));
  home.site.serve('/1.mp3', (request, response) => {
    home.site.serve('/1.mp3', withRanges);
    response
      .status(206)
      .set('Content-Range', `bytes 0-${sound.length - 1}/${sound.length}`);
    response.write(sound.subarray(0, 5000), () => response.destroy());
  });
  assert.deepEqual(await home.bytesAt(url), sound);
});

test('an episode plays on when the address that a redirect gave has expired', async () => {
  const redirectTo = signed => (request, response) =>
    response.redirect(home.site.serve(signed, withRanges));
  const { url } = await home.play(await episodeServedBy(redirectTo('/first')));
  home.site.serve('/first', (request, response) => response.sendStatus(403));
  home.site.serve('/1.mp3', redirectTo('/second'));
  assert.deepEqual(await home.bytesAt(url), sound);
});

test("an episode's address still plays after the server restarts", async () => {
  const { url } = await home.play(await episodeServedBy(withRanges));
  await home.server.restart();
  await home.owner
    .get(url)
    .expect(200)
    .expect('Content-Length', `${sound.length}`);
});

test('an episode is converted for a client that takes only HLS', async () => {
  const { id } = await episodeServedBy(withRanges);
  const hls = await openHls(home.addressOf(`stream/${id}`), {
    headers: home.owner.headers,
  });
  assert.equal((await inspect(await hls.save())).streams[0].codec_name, 'aac');
});

test('an episode downloads', async () => {
  const { id } = await episodeServedBy(withRanges);
  const { body } = await home.owner.post(`/downloads/${id}`, {
    quality: 'original',
  });
  assert.deepEqual([body.state, body.bytesTotal], ['ready', sound.length]);
  assert.deepEqual(await home.bytesAt(body.url), sound);
});

test("an episode's true length replaces the one in the feed, for good", async () => {
  const fields = { more: '<itunes:duration>1:00:00</itunes:duration>' };
  const item = await episodeServedBy(withRanges, fields);
  await home.play(item);
  home.site.serve('/feed', rss(episode(2), episode(1, fields)));
  await home.refresh({ id: item.subscriptionId });
  assert.equal(
    Math.round((await home.get(`/items/${item.id}`)).durationSec),
    5,
  );
});

test('an episode that its host has removed says so', async () => {
  assert.match(
    await refusalToPlay(await episodeServedBy(undefined)),
    /has nothing at that address/,
  );
});

test('an episode plays once its host has stopped sending an error page', async () => {
  const item = await episodeServedBy('<html>Back soon</html>');
  await refusalToPlay(item);
  home.site.serve('/1.mp3', withRanges);
  assert.deepEqual(await home.bytesAt((await home.play(item)).url), sound);
});

test('an episode on another device at home is not fetched', async () => {
  const item = await episodeServedBy(undefined, {
    url: home.neighbour.serve('/1.mp3', sound),
  });
  assert.match(await refusalToPlay(item), /another device on the home network/);
  assert.deepEqual(home.neighbour.requests, []);
});

test('a playlist dressed as an episode leads ffmpeg nowhere', async () => {
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXTINF:5,\n${home.neighbour.serve(
    '/1.mp3',
    sound,
  )}\n#EXT-X-ENDLIST\n`;
  assert.match(
    await refusalToPlay(await episodeServedBy(playlist)),
    /can't be played/,
  );
  assert.deepEqual(home.neighbour.requests, []);
});
