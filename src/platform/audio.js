import { Platform } from 'react-native';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  RepeatMode,
  TrackType,
} from 'react-native-track-player';
import { createEmitter } from '../utils/createEmitter';
import { createTurns } from '../utils/createTurns';
import { answerMediaButtons, forwardPlayerEvents } from './audioEvents';

const PROGRESS_EVERY_SEC = 0.25;

const REPEAT_MODES = {
  off: RepeatMode.Off,
  all: RepeatMode.Queue,
  one: RepeatMode.Track,
};

// The library swaps next and previous on Android, so both are always on.
const BUTTONS = [
  Capability.Play,
  Capability.Pause,
  Capability.SeekTo,
  Capability.SkipToNext,
  Capability.SkipToPrevious,
];

export function createAudio() {
  const { subscribe, emit } = createEmitter();
  const inTurn = createTurns();
  let isSetUp = false;

  // Some Android phones never start the service, so it can't own the listeners.
  TrackPlayer.registerPlaybackService(() => async () => {});
  answerMediaButtons();
  forwardPlayerEvents(emit);

  // Calls run one after another, since on Android a reset finishes late, and
  // would wipe a new queue.
  const withPlayer =
    command =>
    (...args) =>
      inTurn(async () => {
        if (!isSetUp) {
          await setUpPlayer();
          isSetUp = true;
        }
        await command(...args);
      });
  const ifSetUp = command => () => inTurn(() => isSetUp && command());

  return {
    subscribe,
    setQueue: withPlayer(setQueue),
    add: withPlayer(add),
    remove: withPlayer(TrackPlayer.remove),
    skipTo: withPlayer(skipTo),
    clear: ifSetUp(TrackPlayer.reset),
    play: withPlayer(TrackPlayer.play),
    pause: ifSetUp(TrackPlayer.pause),
    seek: withPlayer(TrackPlayer.seekTo),
    retry: withPlayer(TrackPlayer.retry),
    setRepeat: withPlayer(mode =>
      TrackPlayer.setRepeatMode(REPEAT_MODES[mode]),
    ),
    setRate: withPlayer(TrackPlayer.setRate),
    setVolume: withPlayer(TrackPlayer.setVolume),
  };
}

async function setUpPlayer() {
  try {
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: true });
  } catch (error) {
    // The native player outlives a reload of the JavaScript.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  await TrackPlayer.updateOptions({
    capabilities: BUTTONS,
    notificationCapabilities: BUTTONS,
    progressUpdateEventInterval: PROGRESS_EVERY_SEC,
    android: {
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

async function setQueue(tracks, { index = 0, startSec = 0 } = {}) {
  await TrackPlayer.pause();
  await TrackPlayer.setQueue(tracks.map(toPlayerTrack));
  if (index > 0 || startSec > 0) {
    await TrackPlayer.skip(index, startSec);
  }
}

// iOS pauses at a skip that comes while the track before is still loading.
async function skipTo(index, startSec = 0) {
  const wasPlaying = await TrackPlayer.getPlayWhenReady();
  await TrackPlayer.skip(index, startSec);
  if (wasPlaying) {
    await TrackPlayer.play();
  }
}

// iOS loses track of the current index when tracks are added before the only
// one in the queue.
async function add(tracks, beforeIndex) {
  const added = tracks.map(toPlayerTrack);
  const isBeforeLoneTrack =
    Platform.OS === 'ios' &&
    beforeIndex === 0 &&
    !(await TrackPlayer.getTrack(1));
  if (isBeforeLoneTrack) {
    await TrackPlayer.add(added);
    await TrackPlayer.move(0, added.length);
  } else {
    await TrackPlayer.add(added, beforeIndex);
  }
}

const toPlayerTrack = track => ({
  id: track.id,
  url: track.url,
  type: track.isHls ? TrackType.HLS : TrackType.Default,
  title: track.title,
  // The native side takes a missing field, but not a null one.
  artist: track.artist ?? undefined,
  album: track.album ?? undefined,
  artwork: track.artworkUrl ?? undefined,
  duration: track.durationSec ?? undefined,
  isLiveStream: Boolean(track.isLive),
});
