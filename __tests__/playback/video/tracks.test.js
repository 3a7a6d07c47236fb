import {
  createWatchingPhone,
  settle,
  subtitleTrack,
} from '../../../test/app/watch';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

const audio = (id, lang) => ({ id, lang, isDefault: lang === 'en' });
const french = subtitleTrack('s1', 'fr', 'French');

async function watchWithSubtitles(track) {
  phone.itemNamed('Arrival').subtitleTracks = [track];
  const viewing = await phone.watch('Arrival', { startSec: 300 });
  await viewing.player.chooseSubtitle(viewing.now().stream.subtitleTracks[0]);
  await settle();
  return viewing;
}

test('the audio language holds for an episode that has it on another track', async () => {
  phone.itemNamed('Arrival').audioTracks = [audio('1', 'en'), audio('2', 'fr')];
  phone.itemNamed('Low Tide').audioTracks = [
    audio('1', 'en'),
    audio('2', 'de'),
    audio('3', 'fr'),
  ];
  const first = await phone.watch('Arrival');
  await first.player.chooseAudio(audio('2', 'fr'));

  const { now } = await phone.watch('Low Tide');
  expect(now().stream.audioTrackId).toBe('3');
});

test('subtitles hold for the series, and for nothing else', async () => {
  phone.itemNamed('Low Tide').subtitleTracks = [{ ...french, id: 's7' }];
  phone.itemNamed('Winter Post').subtitleTracks = [french];
  await watchWithSubtitles(french);
  expect((await phone.watch('Low Tide')).now().subtitle.id).toBe('s7');
  expect((await phone.watch('Winter Post')).now().subtitle).toBeNull();
});

test('the picture does not wait for subtitles', async () => {
  await watchWithSubtitles(french);
  phone.server.fail('slow', { only: 'GET /subtitles/:id/:file' });
  const { now } = await phone.watch('Arrival');
  expect(now()).toMatchObject({
    phase: 'playing',
    subtitle: { id: 's1' },
    cues: null,
  });
});

test('subtitles that fail to load are switched off, with the reason', async () => {
  phone.server.fail(422, {
    only: 'GET /subtitles/:id/:file',
    message: 'The file is empty.',
  });
  const { now } = await watchWithSubtitles(french);
  expect(now()).toMatchObject({
    phase: 'playing',
    subtitle: null,
    notice: { message: "The subtitles didn't load. The file is empty." },
  });
});

test('picture subtitles are burned in from the same position, until switched off', async () => {
  const { player } = await watchWithSubtitles({
    ...french,
    isPicture: true,
    cues: null,
  });
  expect(phone.lastRequest()).toMatchObject({
    burnSubtitleId: 's1',
    startSec: 300,
  });
  await player.chooseSubtitle(null);
  expect(phone.lastRequest().burnSubtitleId).toBeNull();
});

test('AirPlay with subtitles asks for HLS, which carries them', async () => {
  phone.platform.os = 'ios';
  const { player } = await watchWithSubtitles(french);
  player.events.onAirPlay(true);
  await settle();
  expect(phone.lastRequest().device.containers).toEqual([]);
});
