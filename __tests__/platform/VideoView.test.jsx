import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import Video from 'react-native-video';
import { VideoView } from '../../src/platform/VideoView';

jest.mock('react-native-video', () => jest.fn(() => null));

const FILM = { url: 'http://server.test/film', isHls: true, startSec: 12.5 };

const playerProps = () => Video.mock.lastCall[0];
const raise = (event, payload) => act(() => playerProps()[event](payload));
const settle = () => act(() => jest.advanceTimersByTime(1000));

function showPlayer(props) {
  const view = render(<VideoView source={FILM} paused={false} {...props} />);
  const player = { pause: jest.fn(), resume: jest.fn(), setSource: jest.fn() };
  playerProps().ref.current = player;
  return { ...view, player };
}

beforeEach(() => jest.useFakeTimers());

test('a stream opens at the resume point', () => {
  showPlayer();
  expect(playerProps().source).toMatchObject({
    uri: FILM.url,
    type: 'm3u8',
    startPosition: 12500,
  });
});

test('a video does not wait for its artwork', () => {
  showPlayer({ source: { ...FILM, artworkUrl: 'http://server.test/still' } });
  expect(playerProps().source.metadata).not.toHaveProperty('imageUri');
});

test('the same address is not loaded again', () => {
  const { rerender, player } = showPlayer();
  rerender(<VideoView source={{ ...FILM, startSec: 99 }} />);
  expect(player.setSource).not.toHaveBeenCalled();
});

test("a new address needs no new prop, so it loads in Android's picture-in-picture", () => {
  const { rerender, player } = showPlayer();
  const { source } = playerProps();
  rerender(<VideoView source={{ url: 'file:///next.mp4', startSec: 99 }} />);
  expect(playerProps().source).toBe(source);
  expect(player.setSource).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///next.mp4', startPosition: 99000 }),
  );
});

test('every return from picture-in-picture reaches iOS as a change', () => {
  const answers = [];
  const { player } = showPlayer();
  player.restoreUserInterfaceForPictureInPictureStopCompleted = isReady =>
    answers.push(isReady);
  function leaveAndReturn() {
    raise('onPictureInPictureStatusChanged', { isActive: true });
    raise('onRestoreUserInterfaceForPictureInPictureStop');
  }
  leaveAndReturn();
  leaveAndReturn();
  expect(answers).toEqual([false, true, false, true]);
});

test('the first frame is announced once, however often the viewer seeks', () => {
  const onFirstFrame = jest.fn();
  showPlayer({ onFirstFrame });
  raise('onReadyForDisplay');
  raise('onReadyForDisplay');
  expect(onFirstFrame).toHaveBeenCalledTimes(1);
});

test('progress tells the position and how far loading has got', () => {
  const onProgress = jest.fn();
  showPlayer({ onProgress });
  raise('onProgress', { currentTime: 20, playableDuration: 45 });
  expect(onProgress).toHaveBeenCalledWith({ positionSec: 20, bufferedSec: 45 });
});

test('the ref reaches the player without a render', () => {
  const ref = createRef();
  const { player } = showPlayer({ ref });
  ref.current.play();
  expect(player.resume).toHaveBeenCalled();
});

test('the system draws no subtitles unless it is asked to', () => {
  showPlayer();
  expect(playerProps().selectedTextTrack).toEqual({ type: 'disabled' });
});

test.each([
  ['ios', { type: 'index', value: 1 }],
  ['android', { type: 'title', value: 'French' }],
])('%s finds the second subtitle rendition', (os, selection) => {
  jest.replaceProperty(Platform, 'OS', os);
  showPlayer({ subtitleIndex: 1 });
  const textTracks = ['English', 'French'].map((title, index) => ({
    title,
    index,
  }));
  raise('onTextTracks', { textTracks });
  expect(playerProps().selectedTextTrack).toEqual(selection);
});

test.each([
  ['unplugging the headphones', 'onAudioBecomingNoisy'],
  ['a call', 'onAudioFocusChanged'],
])('%s pauses the film', (_, event) => {
  const onPausedChange = jest.fn();
  const { player } = showPlayer({ onPausedChange });
  raise(event, { hasAudioFocus: false });
  expect(player.pause).toHaveBeenCalled();
  expect(onPausedChange).toHaveBeenCalledWith(true);
});

test('a pause from picture-in-picture reaches the app', () => {
  const onPausedChange = jest.fn();
  showPlayer({ onPausedChange });
  raise('onPlaybackStateChanged', { isPlaying: false });
  settle();
  expect(onPausedChange).toHaveBeenCalledWith(true);
});

test('a stall is not mistaken for a pause', () => {
  const onPausedChange = jest.fn();
  showPlayer({ onPausedChange });
  raise('onPlaybackStateChanged', { isPlaying: false });
  raise('onBuffer', { isBuffering: true });
  settle();
  expect(onPausedChange).not.toHaveBeenCalled();
});

test.each([
  [{ errorCode: '22001' }, 'network'],
  [{ errorCode: '24003' }, 'format'],
  [{ domain: 'NSURLErrorDomain', code: -1005 }, 'network'],
  [{ domain: 'AVFoundationErrorDomain', code: -11828 }, 'format'],
  ['The source could not be opened', 'network'],
])('the error %j is put down to the %s', (error, kind) => {
  const onError = jest.fn();
  showPlayer({ onError });
  raise('onError', { error });
  expect(onError.mock.lastCall[0].kind).toBe(kind);
});
