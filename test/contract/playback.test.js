import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  let film;
  before(async () => ({ film } = await home.addFiles()));

  const play = (body = {}) => home.owner.ask(`POST /playback/${film.id}`, body);

  test('a film that the phone can play comes as it is', async () => {
    const { method, quality, originalBlockedBy } = await play();
    assert.deepEqual(
      [method, quality, originalBlockedBy],
      ['direct', 'original', null],
    );
  });

  test('a phone that lacks its decoder gets it converted, as HLS', async () => {
    const { method, url } = await play({ device: { video: [] } });
    assert.equal(method, 'transcode');
    assert.match(url, /^media\/.+\.m3u8$/);
  });

  test('a phone that lacks its decoder is told why Original is off', async () => {
    const { originalBlockedBy } = await play({ device: { video: [] } });
    assert.ok(originalBlockedBy);
  });

  test('the audio track that plays is one of those listed', async () => {
    const { audioTrackId, audioTracks } = await play();
    assert.deepEqual(
      [audioTrackId],
      audioTracks.map(({ id }) => id),
    );
  });

  test("a subtitle track's address gives its cues with no token", async () => {
    const [{ cuesUrl }] = (await play()).subtitleTracks;
    assert.deepEqual(await home.stranger.ask(`GET /${cuesUrl}`), [
      { startSec: 1, endSec: 2, text: 'Look up' },
    ]);
  });

  test('a stream that has just begun has no problem', async () => {
    const { sessionId } = await play({ device: { video: [] } });
    const { problem } = await home.owner.ask(
      `GET /playback/sessions/${sessionId}`,
    );
    assert.equal(problem, null);
  });

  test('an unknown item is a 404', async () => {
    assert.equal(
      await home.owner.statusOf(`POST /playback/${randomUUID()}`, {}),
      404,
    );
  });

  test('a download of the original is ready at once, at the size promised', async () => {
    const [{ sizes }] = await home.owner.ask('POST /downloads/sizes', {
      itemIds: [film.id],
    });
    const { state, bytesTotal } = await home.owner.ask(
      `POST /downloads/${film.id}`,
      { quality: 'original' },
    );
    assert.deepEqual([state, bytesTotal], ['ready', sizes.original.bytes]);
  });
});
