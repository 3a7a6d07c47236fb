import { holdWhilePlaying } from '../holdWhilePlaying';
import { createCasting } from './createCasting';
import { createControls } from './createControls';
import { createPictureEvents } from './createPictureEvents';
import { createPlayhead } from './createPlayhead';
import { createQuality } from './createQuality';
import { createRecovery } from './createRecovery';
import { createStreams } from './createStreams';
import { createTracks } from './createTracks';
import { monitorStream } from './monitorStream';
import { createPlayerState, isRunning } from './playerState';

// A display that waits out a channel's pause is still being watched.
const isInUse = now =>
  isRunning(now) ||
  (now.phase === 'idle' && now.isCasting && now.item !== null && !now.isPaused);

const isAudible = now => isRunning(now) && !now.isCasting;

/**
 * A video player. It plays a programme, which is `{ item, source, startSec }`:
 * what to show, where its stream comes from, and where to start. With no
 * `source`, the item is only awaited, and the player stays idle.
 *
 * It saves no progress and does not choose what plays next. watchItem.js does
 * both for a library item, and a channel follows its schedule.
 */
export function createPlayer({
  platform,
  session,
  transport,
  settings,
  profileValues,
  idleLock,
  soundFocus,
}) {
  const { cast } = platform;
  const state = createPlayerState({ cast, settings, transport });
  const playhead = createPlayhead();

  const streams = createStreams({ platform, profileValues, state, playhead });
  const recovery = createRecovery({ transport, state, playhead, streams });
  const controls = createControls({ cast, state, playhead, recovery });
  const quality = createQuality({
    platform,
    session,
    state,
    playhead,
    recovery,
  });
  const events = createPictureEvents({ state, playhead, controls, recovery });
  const casting = createCasting({ cast, state, recovery, events });
  const stopMonitoring = monitorStream({ state, recovery, quality });
  holdWhilePlaying({
    idleLock,
    soundFocus,
    state,
    pause: controls.pause,
    isPlaying: isInUse,
    isAudible,
  });
  const tracks = createTracks({ platform, profileValues, state, recovery });

  return {
    state,
    playhead,
    events,
    ...controls,
    ...tracks,
    chooseQuality: quality.choose,
    handBack: casting.handBack,
    retry: recovery.start,

    /**
     * Plays the programme that `findProgramme({ signal })` resolves to. The
     * picture at `stillUrl` shows until the first frame. A programme that
     * `isPrepared` starts without showing the controls or the loading dots.
     */
    load(findProgramme, { stillUrl, isPrepared } = {}) {
      streams.setProgramme(findProgramme, { stillUrl, isPrepared });
      // Every stream is opened through `recovery`, which handles a failure.
      return recovery.start();
    },

    /** Stops a programme that the profile's limits no longer allow. */
    withdraw() {
      streams.dropProgramme();
      recovery.fail("It isn't available in this profile any more.");
      if (state.get().isCasting) {
        cast.disconnect();
      }
    },

    stop() {
      stopMonitoring();
      casting.stop();
      recovery.stop();
      streams.close();
      state.update({ phase: 'stopped', subtitle: null });
    },
  };
}
