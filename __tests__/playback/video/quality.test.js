import { createWatchingPhone, settle } from '../../../test/app/watch';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

function limitLinkTo(mbitPerSec) {
  phone.server.route('GET /throughput', ({ query }) => {
    const takesMs = (query.bytes * 8) / (mbitPerSec * 1000);
    return new Promise(resolve => setTimeout(resolve, takesMs, ''));
  });
}

const overloadServer = () =>
  phone.server.route('GET /playback/sessions/:id', () => ({
    isKeepingUp: !['auto', '1080p'].includes(phone.lastRequest().quality),
  }));

test('at home, Auto starts on the original and stays there', async () => {
  limitLinkTo(100);
  const { now } = await phone.watch('Harbour Lights');
  await settle(60_000);
  expect(now().stream.quality).toBe('original');
  expect(phone.bodiesOf('POST /playback/:id')).toHaveLength(1);
});

test('Auto follows the link down and up again, from the same position', async () => {
  const { now, showPicture } = await phone.watch('Harbour Lights', {
    startSec: 600,
  });
  limitLinkTo(7);
  await settle(15_000);
  await showPicture();
  expect(now()).toMatchObject({
    stream: { quality: '720p' },
    media: { startSec: 600 },
  });

  limitLinkTo(100);
  await settle(15_000);
  expect(now().stream.quality).toBe('original');
});

test('Auto has a rung made ready before it leaves a picture that is playing', async () => {
  const { now } = await phone.watch('Harbour Lights');
  const playingMeanwhile = {};
  phone.server.route('POST /playback/:id/prepare', ({ body }) => {
    playingMeanwhile[body.quality] = now().stream.quality;
  });
  limitLinkTo(7);
  await settle(15_000);
  expect(playingMeanwhile).toEqual({ '720p': 'original' });
});

test('waiting for the encoder on a fast link does not lower the quality', async () => {
  phone.itemNamed('Harbour Lights').originalBlockedBy =
    "This device can't play HEVC.";
  limitLinkTo(100);
  const { player, now } = await phone.watch('Harbour Lights');
  player.events.onBuffering(true);
  await settle(20_000);
  expect(now().stream.quality).toBe('1080p');
});

test("where the server can't keep up, Auto steps down for good and says why", async () => {
  phone.itemNamed('Harbour Lights').originalBlockedBy =
    "This device can't play HEVC.";
  overloadServer();
  const { now, showPicture } = await phone.watch('Harbour Lights');
  await settle(10_000);
  await showPicture();
  await settle(60_000);
  expect(
    phone.bodiesOf('POST /playback/:id').map(body => body.quality),
  ).toEqual(['auto', '720p']);
  expect(now().notice.message).toBe(
    "Den PC can't convert this video fast enough, so it now plays at 720p.",
  );
});

test('a quality that the viewer chose is kept on a slow link', async () => {
  const { player, now, showPicture } = await phone.watch('Harbour Lights');
  await player.chooseQuality('1080p');
  await showPicture();
  limitLinkTo(2);
  await settle(60_000);
  expect(now().stream.quality).toBe('1080p');
});

test('when a change of quality is refused, the film plays on and says why', async () => {
  const { player, now } = await phone.watch('Harbour Lights');
  phone.server.fail(503, {
    only: 'POST /playback/:id',
    message: 'The server is busy.',
  });
  await player.chooseQuality('720p');
  expect(now()).toMatchObject({
    phase: 'playing',
    quality: 'auto',
    notice: { message: 'The server is busy.' },
  });
});

test('a film that ends during a change of quality stays ended', async () => {
  const { player, now } = await phone.watch('Harbour Lights');
  const changing = player.chooseQuality('720p');
  player.events.onEnd();
  await changing;
  expect(now().phase).toBe('ended');
});
