import { createWatchedStore } from '../../utils/createWatchedStore';
import { firstQualities } from './streamRequest';

/**
 * The state that each programme starts with. `phase` is one of:
 *
 * - 'opening': a stream has been asked for.
 * - 'loading': the phone or the display has it, and shows no picture yet.
 * - 'playing': there is a picture, which may be paused or buffering.
 * - 'idle': there is nothing to play yet, as in a channel's pause.
 * - 'failed': see `problem`, and `isOutOfReach` for whether no answer came.
 * - 'reconnecting', 'ended' or 'stopped'.
 *
 * `stream` is what the source gave, and `media` what the video view takes.
 */
export const NO_PROGRAMME = {
  phase: 'opening',
  item: null,
  source: null,
  stream: null,
  stillUrl: null,
  problem: null,
  isOutOfReach: false,
  isPrepared: false,
  hasStarted: false,
  isPaused: false,
  isBuffering: false,
  needsConverting: false,
  trackChoices: {},
  subtitle: null,
  cues: null,
  subtitleDelaySec: 0,
};

/** The phone or the display has a stream that it can be told to play. */
export const isLoaded = ({ phase }) => ['loading', 'playing'].includes(phase);

export const isRunning = state => isLoaded(state) && !state.isPaused;

/** Whether the stream has no picture, as when a channel plays music. */
export const isSoundOnly = ({ stream }) => stream?.width === null;

export const isOnTelevision = state => state.isCasting || state.isAirPlay;

/** The viewer is waiting for a picture. */
export const isWaiting = ({ phase, isBuffering, isPaused }) =>
  ['opening', 'loading', 'reconnecting'].includes(phase) ||
  (phase === 'playing' && isBuffering && !isPaused);

/** A player's store. The position is kept apart, in its playhead. */
export function createPlayerState({ cast, settings, transport }) {
  const store = createWatchedStore({
    ...NO_PROGRAMME,
    ...firstQualities({ settings, transport }),
    media: null,
    notice: null,
    rate: 1,
    fit: 'contain',
    needsHls: false,
    isCasting: cast.current().connection === 'connected',
    isAirPlay: false,
    isPictureInPicture: false,
  });

  return {
    ...store,
    /** Tells the viewer something that does not stop the picture. */
    notify: message => store.update({ notice: { message } }),
  };
}
