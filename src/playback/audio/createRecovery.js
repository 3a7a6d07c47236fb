import { describeError } from '../../api/ApiError';
import { isLive } from './musicState';
import { currentItemOf, neighbourOf } from './queue';

const FILE_FAULT = { maxRetries: 1, reason: "This phone couldn't read it." };
const STREAM_FAULT = { maxRetries: 5, reason: "It isn't answering." };
// The item is missing, damaged or on a drive that is away.
const REFUSALS = [404, 422, 503];
// If more items than this fail in a row, the drive or the server is at fault.
const MAX_SKIPS_IN_A_ROW = 4;
const HEALTHY_AFTER_SEC = 5;
// Music that resumed by itself any later than this would startle the listener.
const RESUME_WITHIN_MS = 5 * 60_000;

/**
 * Handles an item that fails. First it gets a new address, and carries on from
 * where it was. If that fails too, it is skipped. When the server is out of
 * reach and no download follows in the queue, the music waits for the server.
 */
export function createRecovery({
  downloads,
  soundFocus,
  state,
  playhead,
  addresses,
  nativeQueue,
  nativePlayer,
  controls,
  notify,
}) {
  let retries = 0;
  let skips = 0;
  let failedAtSec = 0;
  // When the music stopped for lack of a connection, if it may resume by itself.
  let cutOffAtMs = null;

  const isDownloaded = item => downloads.canPlay(item.id);

  state.watch(
    now => now.currentKey,
    () => {
      retries = 0;
      failedAtSec = 0;
    },
  );

  function stopWithProblem(problem, { isCutOff = false } = {}) {
    retries = 0;
    skips = 0;
    controls.pause();
    // If anything else starts playing meanwhile, the music must not resume by itself.
    soundFocus.take(() => {
      cutOffAtMs = null;
    });
    cutOffAtMs = isCutOff ? Date.now() : null;
    state.update({ problem });
    notify(problem);
  }

  function skip(reason) {
    const { title } = currentItemOf(state.get());
    const next = controls.neighbour(1);
    if (!next || skips >= MAX_SKIPS_IN_A_ROW) {
      return stopWithProblem(`Couldn't play “${title}”. ${reason}`);
    }
    skips += 1;
    notify(`Skipped “${title}”. ${reason}`);
    return controls.jumpTo(next.key);
  }

  function onFailure(error) {
    nativeQueue.release();
    if (!state.get().isPlaying) {
      return;
    }
    if (error.isOffline && neighbourOf(state.get(), 1, isDownloaded)) {
      skip("It isn't downloaded.");
    } else {
      stopWithProblem(describeError(error), { isCutOff: error.status === 0 });
    }
  }

  async function retry(item) {
    const { currentKey } = state.get();
    retries += 1;
    failedAtSec = isLive(item) ? 0 : playhead.get().positionSec;
    state.update({ isWaiting: true });
    const error = isDownloaded(item)
      ? null
      : await addresses.renew(item).catch(thrown => thrown);
    if (!error || currentKey !== state.get().currentKey) {
      nativePlayer.sync();
    } else if (REFUSALS.includes(error.status) && state.get().isPlaying) {
      skip(error.message);
    } else {
      onFailure(error);
    }
  }

  function onPlayerError() {
    const item = currentItemOf(state.get());
    const { maxRetries, reason } = isLive(item) ? STREAM_FAULT : FILE_FAULT;
    nativeQueue.release();
    if (!state.get().isPlaying) {
      return;
    }
    if (retries < maxRetries) {
      retry(item);
    } else {
      skip(reason);
    }
  }

  return {
    onFailure,
    onPlayerError,

    onProgress({ positionSec }) {
      if (Math.abs(positionSec - failedAtSec) > HEALTHY_AFTER_SEC) {
        retries = 0;
        skips = 0;
      }
    },

    onRouteChange({ link }) {
      const wasJustCutOff =
        state.get().problem &&
        cutOffAtMs &&
        Date.now() - cutOffAtMs < RESUME_WITHIN_MS;
      if (link !== 'offline') {
        (wasJustCutOff ? controls.resume : nativePlayer.sync)();
      }
    },
  };
}
