import { formatCount } from '../../../contract/wording/formatText';
import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { createWatchedStore } from '../../utils/createWatchedStore';
import { holdWhilePlaying } from '../holdWhilePlaying';
import { createAddresses } from './createAddresses';
import { createControls } from './createControls';
import { createListeningReports } from './createListeningReports';
import { createNativePlayer } from './createNativePlayer';
import { createNativeQueue } from './createNativeQueue';
import { createQueueControls } from './createQueueControls';
import { createQueueWithdrawal } from './createQueueWithdrawal';
import { createRecovery } from './createRecovery';
import { createSleepTimer } from './createSleepTimer';
import { followNativePlayer } from './followNativePlayer';
import { INITIAL_STATE } from './musicState';
import { currentItemOf } from './queue';
import { rememberQueue } from './rememberQueue';

/** Moves the playhead to where each item starts, as it becomes the current one. */
function resetPlayheadForEachItem({ state, playhead, reports }) {
  state.watch(
    now => now.currentKey,
    () => {
      const item = currentItemOf(state.get());
      playhead.set({
        positionSec: reports.startSecOf(item),
        durationSec: item?.durationSec ?? 0,
      });
    },
  );
}

const describeGone = items =>
  items.length === 1
    ? `Skipped “${items[0].title}”, which isn't in the library now`
    : `Skipped ${formatCount(items.length, 'track')} not in the library now`;

/**
 * The player of tracks, podcast episodes and radio.
 *
 * - Stores: `state` (see musicState.js and queue.js) and `playhead`
 *   (`{ positionSec, durationSec }`). `onNotice(listener)` gives messages to show.
 * - Queue: `play(items, { index, startSec, shuffle, sourceName, onFinished })`,
 *   `playNext(items)`, `add(items)`, `move(key, toIndex)`, `toggleShuffle()`,
 *   `setRepeat(mode)`. `remove(key)` and `clear()` return their undo.
 * - Playing: `resume()`, `pause()`, `toggle()`, `next()`, `previous()`,
 *   `jumpTo(key)`, `seek(toSec)`, `skip(bySec)`, `setSpeechRate(rate)`.
 * - Sleep: `sleepAfter(minutes | 'end' | 'off')`.
 */
export function createMusic({
  platform,
  storage,
  session,
  transport,
  client,
  progress,
  downloads,
  idleLock,
  soundFocus,
}) {
  const { audio } = platform;
  const { emit: notify, subscribe: onNotice } = createEmitter();
  const state = createWatchedStore(INITIAL_STATE);
  const playhead = createStore({ positionSec: 0, durationSec: 0 });

  const addresses = createAddresses({ platform, client, session, downloads });
  const nativeQueue = createNativeQueue(audio);
  const nativePlayer = createNativePlayer({
    audio,
    client,
    downloads,
    state,
    playhead,
    addresses,
    nativeQueue,
  });
  const controls = createControls({
    audio,
    downloads,
    state,
    playhead,
    nativeQueue,
    nativePlayer,
  });
  const recovery = createRecovery({
    downloads,
    soundFocus,
    state,
    playhead,
    addresses,
    nativeQueue,
    nativePlayer,
    controls,
    notify,
  });
  const { drop, ...queueControls } = createQueueControls({
    transport,
    downloads,
    state,
    playhead,
    nativePlayer,
    controls,
    notify,
  });
  const sleepTimer = createSleepTimer({ audio, state, controls });
  const reports = createListeningReports({ session, progress, state });

  function dropGoneItems(items) {
    const gone = new Set(items);
    notify(describeGone(items));
    drop(entry => gone.has(entry.item));
  }

  resetPlayheadForEachItem({ state, playhead, reports });
  holdWhilePlaying({
    idleLock,
    soundFocus,
    state,
    pause: controls.pause,
    isPlaying: now => now.isPlaying,
  });
  const stops = [
    nativePlayer.onFailure(recovery.onFailure),
    nativePlayer.onItemsGone(dropGoneItems),
    rememberQueue({ storage, session, state, playhead, nativePlayer }),
    followNativePlayer({
      state,
      playhead,
      nativeQueue,
      nativePlayer,
      controls,
      recovery,
      reports,
      sleepTimer,
    }),
    transport.subscribe(recovery.onRouteChange),
  ];

  return {
    state,
    playhead,
    onNotice,
    ...controls,
    ...queueControls,
    ...createQueueWithdrawal({ storage, session, drop }),
    sleepAfter: sleepTimer.sleepAfter,
    stop: () => stops.forEach(stop => stop()),
  };
}
