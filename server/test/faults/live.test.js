import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import {
  H264_AAC,
  m3uOf,
  onAir,
  PICTURE_AND_TONE,
  programme,
  recording,
  TONE,
  xmltvOf,
} from '../live/sources';
import { subscribingHousehold } from '../subscriptions/support/household';
import { damagedCopies } from './support/damage';

const home = subscribingHousehold(() => ({
  fetchTimeoutMs: 300_000,
  guideWaitMs: 300_000,
}));
let mp3;

before(async () => {
  mp3 = await recording('tone.mp3', TONE);
});

function assertClear({ status, body }) {
  const isRefusal = status < 500 && typeof body.message === 'string';
  assert.ok(status < 300 || isRefusal, `${status} ${body.message}`);
}

test("a damaged address of a live stream's part gets that part or a clear refusal", async () => {
  const sourceUrl = home.site.serve('/station', onAir(mp3));
  const { url } = await home.play(
    (
      await home.subscribe('radio', sourceUrl)
    ).item,
  );
  const [, ticket] = url.split('/');
  const garbled = text =>
    damagedCopies(text, 30).map(bytes => encodeURIComponent(`${bytes}`));
  for (const part of [
    ...garbled(ticket).map(copy => `${copy}/live.m3u8`),
    ...garbled('0000.ts').map(name => `${ticket}/segments/${name}`),
    ...garbled('0000').map(no => `${ticket}/headers/${no}.mp4`),
  ]) {
    assertClear(await home.server.stranger.get(`/live/${part}`));
  }
});

test('a station whose greeting is damaged is added or refused', async () => {
  const greeting =
    'ICY 200 OK\r\nicy-name:Fog\r\nicy-metaint:8000\r\nicy-br:64';
  for (const damaged of damagedCopies(greeting, 12)) {
    const answer = Buffer.concat([damaged, Buffer.from('\r\n\r\n'), mp3]);
    const url = home.site.serve('/old', ({ socket }) => socket.end(answer));
    assertClear(await home.add('radio', url));
  }
});

test('a channel whose stream is damaged plays or is refused', async () => {
  const sound = await recording('one.ts', PICTURE_AND_TONE, H264_AAC, '-t 12');
  await home.subscribe(
    'iptv',
    home.site.serve('/list', m3uOf([['One', '1.ts']])),
  );
  const [{ id }] = (await home.get('/iptv/channels')).items;
  for (const damaged of damagedCopies(sound, 6)) {
    home.site.serve('/1.ts', damaged);
    const answer = await home.owner.post(`/playback/${id}`);
    assertClear(answer);
    await home.owner.delete(`/playback/sessions/${answer.body.sessionId}`);
  }
});

test('a damaged guide is loaded, or its row says what is wrong with it', async () => {
  const guide = xmltvOf(programme('one', 'News, "live"\\', -10, 60));
  const { body: subscription } = await home.owner.post('/subscriptions', {
    type: 'iptv',
    sourceUrl: home.site.serve('/list', m3uOf([['One', '1.ts']])),
    guideUrl: home.site.serve('/guide', guide),
  });
  for (const damaged of [guide, gzipSync(guide)].flatMap(each =>
    damagedCopies(each, 20),
  )) {
    home.site.serve('/guide', damaged);
    const { error } = await home.refresh(subscription);
    assert.doesNotMatch(error ?? '', /log has the details/);
  }
});
