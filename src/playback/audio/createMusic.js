import { formatCount } from '../../../contract/wording/formatText';
import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { createWatchedStore } from '../../utils/createWatchedStore';
import { holdWhilePlaying } from '../holdWhilePlaying';
import { createAddresses } from './createAddresses';
import { createControls } from './createControls';
import { createDeck } from './createDeck';
import { createListeningReports } from './createListeningReports';
import { createNativeQueue } from './createNativeQueue';
import { createQueueControls } from './createQueueControls';
import { createRecovery } from './createRecovery';
import { createSleepTimer } from './createSleepTimer';
import { followPlayer } from './followPlayer';
import { SILENCE } from './musicState';
import { currentItemOf } from './queue';
import { queuesWithinLimits } from './queuesWithinLimits';
import { rememberQueue } from './rememberQueue';

function cueEachItem({ state, playhead }, reports) {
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
 * The player of tracks, podcast episodes and radio. It takes list items.
 *
 * - Stores: `state` (see musicState.js and queue.js) and `playhead`
 *   (`{ positionSec, durationSec }`). `onNotice(listener)` hears sentences to show.
 * - Queue: `play(items, { index, startSec, shuffle, sourceName, onFinished })`,
 *   `playNext(items)`, `add(items)`, `move(key, toIndex)`, `toggleShuffle()`,
 *   `setRepeat(mode)`. `remove(key)` and `clear()` return their undo.
 * - Playing: `resume()`, `pause()`, `toggle()`, `next()`, `previous()`,
 *   `jumpTo(key)`, `seek(toSec)`, `skip(bySec)`, `setSpeechRate(rate)`.
 * - Sleep: `sleepAfter(minutes | 'end' | 'off')`.
 */
export function createMusic(services) {
  const notices = createEmitter();
  const parts = {
    services,
    notify: notices.emit,
    state: createWatchedStore(SILENCE),
    playhead: createStore({ positionSec: 0, durationSec: 0 }),
    addresses: createAddresses(services),
    native: createNativeQueue(services.platform.audio),
  };
  parts.deck = createDeck(parts, {
    onFailure: error => parts.recovery.onFailure(error),
    onGone(items) {
      const gone = new Set(items);
      notices.emit(describeGone(items));
      drop(entry => gone.has(entry.item));
    },
  });
  parts.controls = createControls(parts);
  parts.recovery = createRecovery(parts);
  const { drop, ...queueControls } = createQueueControls(parts);
  const sleepTimer = createSleepTimer(parts);
  const reports = createListeningReports(parts);

  cueEachItem(parts, reports);
  holdWhilePlaying(parts, { isPlaying: now => now.isPlaying });
  const stops = [
    rememberQueue(parts),
    followPlayer(parts, [reports, sleepTimer, parts.recovery]),
    services.transport.subscribe(parts.recovery.onRouteChange),
  ];

  return {
    state: parts.state,
    playhead: parts.playhead,
    onNotice: notices.subscribe,
    ...parts.controls,
    ...queueControls,
    ...queuesWithinLimits(services, drop),
    sleepAfter: sleepTimer.sleepAfter,
    stop: () => stops.forEach(stop => stop()),
  };
}
