import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { livePlaylist } from '../../../dev/feeds/sites/youtube';
import { standInYoutube } from '../../../dev/feeds/startFeeds';
import { openHls } from '../streaming/support/hls';
import {
  assertNear,
  lightsUpAtSec,
  soundsAtSec,
} from '../streaming/support/measure';
import { clapper, CUE_SEC, h264 } from '../streaming/support/sources';
import { subscribingHousehold } from '../subscriptions/support/household';
import { inspect, makeClip, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { waitFor } from '../support/waitFor';

const home = subscribingHousehold(({ site }) => standInYoutube(site.url));
const CHANNEL_ID = 'UCslowroads0000000000000';
const AS_DASH = '-movflags dash+global_sidx';

const details = (id, fields) =>
  home.site.serve(`/watch/${id}`, JSON.stringify(fields));
const video = (id, fields) => ({
  id,
  title: id,
  url: `${home.site.url}/watch/${id}`,
  duration: 6,
  ...fields,
});
const broadcast = (id, status) =>
  video(id, { duration: null, live_status: status });
const failingWith = words => (request, response) =>
  response.status(500).send(words);

function publish({ videos, streams }) {
  for (const [tab, entries] of Object.entries({ videos, streams })) {
    const listing = entries
      ? JSON.stringify({
          channel_id: CHANNEL_ID,
          channel: 'Slow Roads',
          title: `Slow Roads - ${tab}`,
          entries,
        })
      : failingWith(
          `[youtube:tab] @slowroads: This channel does not have a ${tab} tab`,
        );
    home.site.serve(`/@slowroads/${tab}`, listing);
    home.site.serve(`/channel/${CHANNEL_ID}/${tab}`, listing);
  }
}

function subscribeTo(tabs) {
  publish(tabs);
  return home.subscribe('youtube', '@slowroads');
}

/** A video as YouTube keeps one: its picture and its sound in two indexed files. */
async function videoInTwoFiles() {
  async function formatOf(name, options) {
    const file = await clapper(`${options} ${AS_DASH}`)(
      path.join(scratchFolder(), name),
    );
    return {
      url: home.site.serve(`/${name}`, (request, response) =>
        response.sendFile(file, { dotfiles: 'allow' }),
      ),
    };
  }
  details('pass', {
    requested_formats: [
      await formatOf('picture.mp4', `-an ${h264(40)}`),
      await formatOf('sound.m4a', '-vn -frag_duration 2000000'),
    ],
  });
  return (
    await home.childrenOf(await subscribeTo({ videos: [video('pass')] }))
  )[0];
}

async function assertInStep(file) {
  assertNear(await lightsUpAtSec(file), CUE_SEC, 0.1);
  assertNear(await soundsAtSec(file), CUE_SEC, 0.1);
}

test('a channel is the same by its address, its handle or its id', async () => {
  publish({ videos: [video('pass')] });
  for (const typed of [
    'https://m.youtube.com/@slowroads/featured?si=1',
    '@slowroads',
    'slowroads',
    CHANNEL_ID,
  ]) {
    await home.subscribe('youtube', typed);
  }
  assert.deepEqual(
    (await home.list()).map(each => [each.title, each.itemCount]),
    [['Slow Roads', 1]],
  );
});

test("videos keep the channel's order, also where their dates are alike", async () => {
  await subscribeTo({
    videos: ['c', 'a', 'b'].map(id => video(id, { timestamp: 1_700_000_000 })),
  });
  const { items } = await home.get('/library?kind=youtube&sort=added');
  assert.deepEqual(
    items.map(item => item.title),
    ['c', 'a', 'b'],
  );
});

test('what nobody at home could watch is left out', async () => {
  const videos = [
    video('open'),
    video('members', { availability: 'subscriber_only' }),
  ];
  const subscription = await subscribeTo({
    videos,
    streams: [broadcast('tomorrow', 'is_upcoming')],
  });
  assert.deepEqual(await home.titlesIn(subscription), ['open']);
});

test('a video plays unconverted, with its sound in step after any seek', async () => {
  const { url, method } = await home.play(await videoInTwoFiles());
  assert.equal(method, 'copy');
  await assertInStep(
    await (await openHls(home.addressOf(url))).saveBackwards(),
  );
});

test('a video is converted for a phone that needs it', async () => {
  const { url, method } = await home.play(await videoInTwoFiles(), {
    device: { video: [] },
  });
  assert.equal(method, 'transcode');
  await assertInStep(
    await (await openHls(home.addressOf(url))).saveBackwards(),
  );
});

test('a video downloads as one file with picture and sound', async () => {
  const { id } = await videoInTwoFiles();
  const url = await waitFor(
    async () =>
      (
        await home.owner.post(`/downloads/${id}`, { quality: 'original' })
      ).body.url,
  );
  const { streams } = await inspect(
    await writeFile(
      path.join(scratchFolder(), 'saved.mp4'),
      await home.bytesAt(url),
    ),
  );
  assert.deepEqual(
    streams.map(stream => stream.codec_name),
    ['h264', 'aac'],
  );
});

test('a live broadcast plays through the server', async () => {
  home.site.serve(
    '/segment.ts',
    await fs.readFile(await makeClip(path.join(scratchFolder(), 'segment.ts'))),
  );
  const url = home.site.serve('/live.m3u8', (request, response) =>
    response.send(livePlaylist()),
  );
  details('harbour', { url, live_status: 'is_live' });
  const [item] = await home.childrenOf(
    await subscribeTo({ streams: [broadcast('harbour', 'is_live')] }),
  );
  const hls = await openHls(home.addressOf((await home.play(item)).url));
  assert.equal(
    (await inspect(await hls.save([0]))).streams[0].codec_name,
    'h264',
  );
});

test('a broadcast that the listing does not mark is asked about', async () => {
  details('harbour', { live_status: 'is_live' });
  home.site.serve(
    '/watch/tomorrow',
    failingWith('This live event will begin in 9 hours.'),
  );
  const subscription = await subscribeTo({
    streams: [broadcast('tomorrow'), broadcast('harbour')],
  });
  assert.deepEqual(
    (await home.childrenOf(subscription)).map(each => [
      each.title,
      each.isLive,
    ]),
    [['harbour', true]],
  );
});

test('a broadcast that has ended becomes its recording, or else goes', async () => {
  const subscription = await subscribeTo({
    streams: [broadcast('kept', 'is_live'), broadcast('lost', 'is_live')],
  });
  publish({ streams: [video('kept', { live_status: 'was_live' })] });
  await home.refresh(subscription);
  assert.deepEqual(
    (await home.childrenOf(subscription)).map(each => [
      each.title,
      each.isLive,
    ]),
    [['kept', undefined]],
  );
});

test('an address that is not a YouTube channel never reaches yt-dlp', async () => {
  for (const typed of [
    home.neighbour.url,
    'https://youtu.be/abc',
    '--version now',
  ]) {
    assert.match(await home.refusalOf('youtube', typed), /channel's address/);
  }
  assert.deepEqual([...home.site.requests, ...home.neighbour.requests], []);
});

test("a video that yt-dlp describes oddly costs none of the channel's others", async () => {
  const subscription = await subscribeTo({
    videos: [
      video('odd', { duration: 'long', thumbnails: [null], timestamp: -1e15 }),
      video('lost', { url: 7 }),
      video('pass'),
    ],
  });
  assert.deepEqual(await home.titlesIn(subscription), ['odd', 'pass']);
});

test('when yt-dlp fails, the owner is told why and what to do, and the videos stay', async () => {
  const subscription = await subscribeTo({ videos: [video('pass')] });
  home.site.serve(
    '/@slowroads/videos',
    failingWith(
      '[youtube:tab] @slowroads: Unable to extract yt initial data; please report this issue',
    ),
  );
  const { error, itemCount } = await home.refresh(subscription);
  assert.match(error, /"Unable to extract yt initial data".*Update yt-dlp/);
  assert.equal(itemCount, 1);
});
