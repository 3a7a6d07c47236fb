import TrackPlayer, { Event, State } from 'react-native-track-player';
import { createAudio } from '../../src/platform/audio';

jest.mock('react-native-track-player', () => {
  const { NativeModules } = require('react-native');
  NativeModules.TrackPlayer = {
    getConstants: () => ({}),
    addListener() {},
    removeListeners() {},
  };
  const library = jest.requireActual('react-native-track-player');
  const calls = Object.keys(library.default).map(name => [name, jest.fn()]);
  return { ...library, __esModule: true, default: Object.fromEntries(calls) };
});

const SONG = {
  id: 't1',
  url: 'http://server.test/t1',
  title: 'Low Tide',
  artworkUrl: 'http://server.test/cover',
  durationSec: 200,
};

const raise = (event, payload) =>
  TrackPlayer.addEventListener.mock.calls.find(([name]) => name === event)[1](
    payload,
  );

let audio;

beforeEach(() => {
  Object.values(TrackPlayer).forEach(call => call.mockReset());
  audio = createAudio();
});

test('pausing the music for a video does not start the player', async () => {
  await audio.pause();
  expect(TrackPlayer.setupPlayer).not.toHaveBeenCalled();
});

test('the player is set up once, to pause for calls', async () => {
  await Promise.all([audio.setQueue([SONG]), audio.play()]);
  expect(TrackPlayer.setupPlayer.mock.calls).toEqual([
    [{ autoHandleInterruptions: true }],
  ]);
});

test('a set-up that failed is tried again at the next tap', async () => {
  TrackPlayer.setupPlayer.mockRejectedValueOnce(new Error('In the background'));
  await expect(audio.play()).rejects.toThrow('In the background');
  await audio.play();
  expect(TrackPlayer.play).toHaveBeenCalledTimes(1);
});

test('the lock screen gets the title and the artwork', async () => {
  await audio.setQueue([SONG]);
  expect(TrackPlayer.setQueue.mock.lastCall[0]).toMatchObject([
    {
      url: SONG.url,
      title: 'Low Tide',
      artwork: SONG.artworkUrl,
      duration: 200,
    },
  ]);
});

test('a restored queue opens at its track and position', async () => {
  await audio.setQueue([SONG, SONG], { index: 1, startSec: 40 });
  expect(TrackPlayer.skip).toHaveBeenCalledWith(1, 40);
});

test('music plays on after a skip from a track that is still loading', async () => {
  TrackPlayer.getPlayWhenReady.mockResolvedValue(true);
  await audio.skipTo(2);
  expect(TrackPlayer.play).toHaveBeenCalledTimes(1);
});

test('paused music stays paused after a skip', async () => {
  TrackPlayer.getPlayWhenReady.mockResolvedValue(false);
  await audio.skipTo(2);
  expect(TrackPlayer.play).not.toHaveBeenCalled();
});

test('a new queue waits until the old one has been cleared', async () => {
  const steps = [];
  TrackPlayer.reset.mockImplementation(() =>
    new Promise(setImmediate).then(() => steps.push('cleared')),
  );
  TrackPlayer.setQueue.mockImplementation(() => steps.push('queued'));
  await Promise.all([audio.play(), audio.clear(), audio.setQueue([SONG])]);
  expect(steps).toEqual(['cleared', 'queued']);
});

test.each([
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemoteNext, 'skipToNext'],
])("the lock screen's %s works with no service running", (event, call) => {
  raise(event);
  expect(TrackPlayer[call]).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 'skipToPrevious'],
  [60, 'seekTo'],
])('Previous, %d s into a track, leads to %s', async (position, call) => {
  TrackPlayer.getProgress.mockResolvedValue({ position });
  await raise(Event.RemotePrevious);
  expect(TrackPlayer[call]).toHaveBeenCalledTimes(1);
});

test.each([
  [
    Event.PlaybackState,
    { state: State.Loading },
    { type: 'state', state: 'buffering' },
  ],
  [
    Event.PlaybackActiveTrackChanged,
    { index: 2, track: SONG },
    { type: 'track', index: 2, id: 't1' },
  ],
  [
    Event.PlaybackProgressUpdated,
    { track: 2, position: 5, duration: 9 },
    { type: 'progress', index: 2, positionSec: 5, durationSec: 9 },
  ],
  [
    Event.PlaybackError,
    { error: 'No route' },
    { type: 'error', detail: 'No route' },
  ],
])('the app hears of %s', (event, payload, heard) => {
  const listener = jest.fn();
  audio.subscribe(listener);
  raise(event, payload);
  expect(listener).toHaveBeenCalledWith(heard);
});

test.each([State.Ready, State.Error])('%s is not taken for a pause', state => {
  const listener = jest.fn();
  audio.subscribe(listener);
  raise(Event.PlaybackState, { state });
  expect(listener).not.toHaveBeenCalled();
});

test('on iOS, tracks go before a lone one by moving it behind them', async () => {
  TrackPlayer.getTrack.mockResolvedValue(null);
  await audio.add([SONG, SONG], 0);
  expect(TrackPlayer.move).toHaveBeenCalledWith(0, 2);
});
