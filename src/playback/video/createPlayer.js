import { holdWhilePlaying } from '../holdWhilePlaying';
import { checkRegularly } from './checkRegularly';
import { createCasting } from './createCasting';
import { createControls } from './createControls';
import { createPictureEvents } from './createPictureEvents';
import { createPlayhead } from './createPlayhead';
import { createQuality } from './createQuality';
import { createRecovery } from './createRecovery';
import { createStreams } from './createStreams';
import { createTracks } from './createTracks';
import { createPlayerState, isRunning } from './playerState';

const isAudible = now => isRunning(now) && !now.isCasting;

/**
 * Plays one programme after another. It saves no progress and does not choose
 * what follows: watchItem.js adds those, and a channel adds its own.
 */
export function createPlayer(services) {
  const state = createPlayerState(services);
  const playhead = createPlayhead();
  const core = { services, state, playhead };

  const streams = createStreams(core);
  const recovery = createRecovery({ ...core, streams });
  const controls = createControls({ ...core, recovery });
  const quality = createQuality({ ...core, recovery });
  const events = createPictureEvents({ ...core, controls, recovery });
  const casting = createCasting({ ...core, recovery, events });
  const stopChecking = checkRegularly({ ...core, recovery, quality });
  holdWhilePlaying({ ...core, controls }, { isPlaying: isRunning, isAudible });

  return {
    state,
    playhead,
    events,
    ...controls,
    ...createTracks({ ...core, recovery }),
    chooseQuality: quality.choose,
    handBack: casting.handBack,
    retry: recovery.retry,

    /**
     * `findProgramme({ signal })` resolves to `{ item, source, startSec }`; see
     * serverSource.js for what a source is. The still shows until the first frame.
     * One that `isPrepared` rolls in without raising the controls or the dots.
     */
    load(findProgramme, { stillUrl, isPrepared } = {}) {
      streams.setProgramme(findProgramme, { stillUrl, isPrepared });
      return recovery.retry();
    },

    /** For a programme that has gone past the profile's limits. */
    withdraw() {
      streams.dropProgramme();
      recovery.fail("It isn't available in this profile any more.");
      if (state.get().isCasting) {
        services.platform.cast.disconnect();
      }
    },

    stop() {
      stopChecking();
      casting.stop();
      recovery.stop();
      streams.close();
      state.update({ phase: 'stopped', subtitle: null });
    },
  };
}
