import { NativeModules } from 'react-native';
import library from 'react-native-google-cast';
import { createCast } from '../../src/platform/cast';

jest.mock('react-native-google-cast', () => ({}));

const TV = { deviceId: 'tv', friendlyName: 'Den TV' };
const FILM = {
  url: 'http://192.0.2.7/film.m3u8',
  isHls: true,
  isFmp4: true,
  title: 'Harbour Lights',
  startSec: 90,
  subtitles: ['en', 'fr'].map(lang => ({
    id: lang,
    lang,
    name: lang,
    url: `http://192.0.2.7/${lang}.vtt`,
  })),
};

const listener = () => jest.fn(() => ({ remove() {} }));
const raise = (subscribe, payload) => subscribe.mock.lastCall[0](payload);

let cast;
let client;

beforeEach(async () => {
  client = {
    loadMedia: jest.fn(),
    setActiveTrackIds: jest.fn(),
    onMediaStatusUpdated: listener(),
    onMediaProgressUpdated: listener(),
  };
  library.sessionManager = {
    startSession: async () => true,
    onSessionStarted: listener(),
    onSessionResumed: listener(),
    onSessionStartFailed: listener(),
    onSessionEnded: listener(),
  };
  library.discoveryManager = {
    getDevices: async () => [TV, TV],
    onDevicesUpdated: listener(),
  };
  NativeModules.PorchlightCast = { startSearch: jest.fn() };
  cast = createCast();
  await cast.findDisplays();
});

async function castFilm(changes) {
  const connecting = cast.connect('tv');
  raise(library.sessionManager.onSessionStarted, {
    client,
    getCastDevice: async () => TV,
  });
  await connecting;
  await cast.load({ ...FILM, ...changes });
}

test('each display is listed once, by name', () => {
  expect(cast.current().displays).toEqual([{ id: 'tv', name: 'Den TV' }]);
});

test('a display that refuses leaves the phone unconnected', async () => {
  const connecting = cast.connect('tv');
  raise(library.sessionManager.onSessionStartFailed);
  await expect(connecting).rejects.toThrow("Can't connect to that display.");
  expect(cast.current().connection).toBe('none');
});

test('the display takes the film up where the phone was', async () => {
  await castFilm();
  expect(client.loadMedia.mock.lastCall[0]).toMatchObject({
    startTime: 90,
    mediaInfo: {
      contentUrl: FILM.url,
      contentType: 'application/x-mpegURL',
      hlsVideoSegmentFormat: 'FMP4',
    },
  });
});

test("the viewer's subtitles follow to the display", async () => {
  await castFilm({ subtitleId: 'fr' });
  const { mediaTracks } = client.loadMedia.mock.lastCall[0].mediaInfo;
  const french = mediaTracks.find(track => track.language === 'fr');
  expect(client.setActiveTrackIds).toHaveBeenCalledWith([french.id]);
});

test.each([
  [{ playerState: 'paused' }, 'paused'],
  [{ playerState: 'idle', idleReason: 'finished' }, 'ended'],
  [{ playerState: 'idle', idleReason: 'error' }, 'failed'],
  [null, 'idle'],
])("the display's status %j shows as %s", async (status, playback) => {
  await castFilm();
  raise(client.onMediaStatusUpdated, status);
  expect(cast.current().playback).toBe(playback);
});

test('the position is kept for the phone when casting ends', async () => {
  await castFilm();
  raise(client.onMediaProgressUpdated, 321);
  raise(client.onMediaProgressUpdated, null);
  raise(library.sessionManager.onSessionEnded);
  expect(cast.current()).toMatchObject({
    connection: 'none',
    positionSec: 321,
  });
});
