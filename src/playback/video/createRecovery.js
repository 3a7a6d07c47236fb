import { describeError } from '../../api/ApiError';
import { firstAutoQuality } from './autoQuality';
import { isLoaded } from './playerState';

const RETRY_MS = 5000;
const MAX_TRIES_AT_ONE_PLACE = 2;
const SAME_PLACE_SEC = 5;

const PROBLEMS = {
  format: 'Its file may be damaged.',
  network: 'It keeps stopping. Check the connection, or try a lower quality.',
};

/**
 * Opens a player's stream, and opens it again at the same position after a
 * failure or a change. Where that can't help, it says why.
 */
export function createRecovery({ transport, state, playhead, streams }) {
  let retryTimer;
  let failure = null;

  const fail = (problem, { isOutOfReach = false } = {}) =>
    state.update({ phase: 'failed', problem, isOutOfReach });

  function onOpenError(error) {
    const isOutOfReach = error.status === 0;
    if (isOutOfReach && state.get().hasStarted) {
      state.update({ phase: 'reconnecting' });
      retryTimer = setTimeout(reopen, RETRY_MS, 'reconnecting');
    } else {
      fail(describeError(error), { isOutOfReach });
    }
  }

  /** Opens the stream afresh, showing `phase` meanwhile. */
  async function reopen(phase = 'opening') {
    if (state.get().phase !== 'stopped') {
      clearTimeout(retryTimer);
      state.update({ phase, problem: null });
      await streams.open().catch(onOpenError);
    }
  }

  /** Makes `changes` that need a new stream. If it is refused, the old one plays on. */
  async function change(changes) {
    const before = Object.keys(changes).map(key => [key, state.get()[key]]);
    state.update(changes);
    if (!isLoaded(state.get())) {
      return state.get().phase === 'ended' ? undefined : reopen();
    }
    return streams.open().catch(error => {
      state.update(Object.fromEntries(before));
      state.notify(describeError(error));
    });
  }

  function countFailure() {
    const { positionSec } = playhead.get();
    const isSamePlace =
      Math.abs(positionSec - failure?.positionSec) < SAME_PLACE_SEC;
    failure = { positionSec, count: isSamePlace ? failure.count + 1 : 1 };
    return failure.count;
  }

  /** Handles a stream that the phone or the display has failed to play. */
  async function onError({ kind }) {
    const { source, stream, needsConverting, isPaused } = state.get();
    // The server lets a paused live stream go, and Play joins it again.
    if (!isLoaded(state.get()) || (isPaused && stream.isLive)) {
      return;
    }
    state.update({ phase: 'opening' });
    const status = await source.statusOf?.(stream).catch(() => null);
    if (state.get().stream !== stream || state.get().phase !== 'opening') {
      return;
    }
    const isAlreadyConverted =
      kind === 'format' && stream.method === 'transcode';
    if (
      status?.problem ||
      isAlreadyConverted ||
      countFailure() > MAX_TRIES_AT_ONE_PLACE
    ) {
      fail(status?.problem ?? PROBLEMS[kind]);
    } else {
      // A phone can claim a format and still fail on one file of it.
      state.update({ needsConverting: needsConverting || kind === 'format' });
      await reopen();
    }
  }

  function onRouteChange({ link }) {
    const { phase, source, stream, media, isCasting } = state.get();
    const hasMoved =
      isLoaded({ phase }) &&
      !isCasting &&
      source.addressOf(stream.url) !== media.url;
    if (link !== 'offline' && (hasMoved || phase === 'reconnecting')) {
      state.update({ autoQuality: firstAutoQuality(link) });
      reopen(phase);
    }
  }

  const stopFollowing = transport.subscribe(onRouteChange);

  return {
    reopen,
    change,
    fail,
    onError,
    /** Opens the stream, and forgets any earlier failures. */
    start() {
      failure = null;
      return reopen();
    },
    stop() {
      stopFollowing();
      clearTimeout(retryTimer);
    },
  };
}
