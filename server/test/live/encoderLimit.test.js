import { before, test } from 'node:test';
import { subscribingHousehold } from '../subscriptions/support/household';
import { episode, rss } from '../subscriptions/support/rss';
import { m3uOf, onAir, PICTURE_AND_TONE, recording } from './sources';

const home = subscribingHousehold(() => ({
  maxEncoders: 1,
  fetchTimeoutMs: 300_000,
}));
let mpeg2;

before(async () => {
  mpeg2 = await recording('old.ts', PICTURE_AND_TONE, '-c:v mpeg2video -r 25');
});

async function onlyItem(type, kind, listing) {
  await home.subscribe(type, home.site.serve(`/${type}`, listing));
  return (await home.get(`/library?kind=${kind}`)).items[0];
}

test("a channel that is being converted takes one of the server's encoders", async () => {
  const channelUrl = home.site.serve('/live.ts', onAir(mpeg2));
  const channel = await onlyItem('iptv', 'iptv', m3uOf([['One', channelUrl]]));
  const url = home.site.serve('/video.ts', mpeg2);
  const video = await onlyItem(
    'podcast',
    'podcastEpisode',
    rss(episode(1, { url })),
  );
  const viewer = await home.server.addViewer();

  const { sessionId } = await home.play(channel);
  await viewer.post(`/playback/${video.id}`).expect(503);
  await home.owner.delete(`/playback/sessions/${sessionId}`).expect(204);
  await viewer.post(`/playback/${video.id}`).expect(200);
});
