import { IDLE_LIMIT_MS } from '../../../src/session/createIdleLock';
import { createWatchingPhone, settle } from '../../../test/app/watch';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

test('leaving tells the server to stop, even before it has answered', async () => {
  phone.server.fail('slow', { only: 'POST /playback/:id' });
  const { leave } = await phone.watch('Harbour Lights');
  leave();
  phone.server.recover();
  await settle();
  expect(phone.server.requestsTo('DELETE /playback/sessions/:id')).toHaveLength(
    1,
  );
});

test('a video silences the music', async () => {
  const pauseMusic = jest.fn();
  phone.services.soundFocus.take(pauseMusic);
  await phone.watch('Harbour Lights');
  expect(pauseMusic).toHaveBeenCalledTimes(1);
});

test('music pauses the video', async () => {
  const { now } = await phone.watch('Harbour Lights');
  phone.services.soundFocus.take(() => {});
  expect(now().isPaused).toBe(true);
});

test('a profile with a PIN stays open through a film, and locks once that is paused', async () => {
  const { player } = await phone.watch('Harbour Lights');
  await settle(IDLE_LIMIT_MS * 1.1);
  expect(phone.services.session.get().profile).not.toBeNull();
  player.pause();
  await settle(IDLE_LIMIT_MS * 1.1);
  expect(phone.services.session.get().profile).toBeNull();
});

test('a live address plays from a source that has only `open` and `addressOf`', async () => {
  const source = {
    open: async () => ({ url: 'live.m3u8' }),
    addressOf: url => url,
  };
  const player = phone.services.newVideoPlayer();
  await player.load(async () => ({
    item: { id: 'news', title: 'News' },
    source,
    startSec: 0,
  }));
  player.events.onFirstFrame();
  await settle(60_000);
  expect(player.state.get()).toMatchObject({
    phase: 'playing',
    media: { url: 'live.m3u8', isHls: true },
  });
  player.stop();
});
