import {
  createWatchingPhone,
  settle,
  subtitleTrack,
} from '../../../test/app/watch';

let phone;
let cast;
let viewing;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
  phone.services.session.updateServer({ lanHost: '192.0.2.7' });
  phone.itemNamed('Harbour Lights').subtitleTracks = [
    subtitleTrack('s1', 'fr', 'French'),
  ];
  cast = phone.platform.cast;
  viewing = await phone.watch('Harbour Lights', { startSec: 600 });
  await cast.connect('display-1');
  await settle();
});

test("the display takes over at the phone's position, with a stream made for it", async () => {
  expect(cast.media).toMatchObject({ title: 'Harbour Lights', startSec: 600 });
  expect(phone.lastRequest().device).toEqual(await cast.capabilities());
});

test('the display gets numeric addresses in place of a local name', () => {
  expect(cast.media.url).toMatch('http://192.0.2.7:7340/');
  expect(cast.media.subtitles[0].url).toMatch('http://192.0.2.7:7340/');
});

test('the phone is the remote control', () => {
  viewing.player.seek(900);
  viewing.player.pause();
  viewing.player.chooseSubtitle(viewing.now().stream.subtitleTracks[0]);
  expect(cast.current()).toMatchObject({
    playback: 'paused',
    positionSec: 900,
  });
  expect(cast.media.subtitleId).toBe('s1');
});

test('progress is saved while the viewer browses elsewhere', async () => {
  viewing.leave();
  cast.update({ positionSec: 611 });
  await settle();
  expect(phone.server.state.progress).toMatchObject([{ positionSec: 611 }]);
});

test("handing back plays on from the display's position", async () => {
  cast.update({ positionSec: 700 });
  await viewing.player.handBack();
  await settle();
  expect(viewing.now()).toMatchObject({
    isCasting: false,
    isPaused: false,
    media: { startSec: 700 },
  });
});

test('a display that goes away leaves the phone paused at its position', async () => {
  cast.update({ positionSec: 700 });
  await cast.disconnect();
  await settle();
  expect(viewing.now()).toMatchObject({
    isPaused: true,
    media: { startSec: 700 },
  });
});

test('with the player closed, the end of casting is the end of the film', async () => {
  viewing.leave();
  await cast.disconnect();
  await settle();
  expect(viewing.now().phase).toBe('stopped');
  expect(phone.services.video.get()).toBeNull();
});
