import { MAX_QUEUE_LENGTH } from '../../../contract/music';
import { formatCount } from '../../../contract/wording/formatText';
import { clamp } from '../../utils/clamp';
import { isLive } from './musicState';
import * as queue from './queue';

const FULL = `The queue holds up to ${formatCount(MAX_QUEUE_LENGTH, 'track')}`;

/** Everything that changes what is queued. */
export function createQueueControls({
  transport,
  downloads,
  state,
  playhead,
  nativePlayer,
  controls,
  notify,
}) {
  function edit(rule) {
    state.set(rule);
    return nativePlayer.sync();
  }

  function clear() {
    const before = state.get();
    const place = playhead.get();
    const stopped = { isPlaying: false, problem: null, sleep: null };
    state.set({ ...queue.emptied(before), ...stopped });
    nativePlayer.unload();
    return () => {
      if (state.get().keysUsed === before.keysUsed) {
        state.set({ ...before, ...stopped });
        playhead.set(place);
      }
    };
  }

  async function play(items, options = {}) {
    const { index, startSec, shuffle, sourceName, onFinished } = options;
    if (items.length === 0) {
      return;
    }
    if (!items.slice(index).some(downloads.isInReach)) {
      notify(transport.offlineError().message);
      return;
    }
    const surplus = Math.max(0, items.length - MAX_QUEUE_LENGTH);
    const from = clamp(index ?? 0, 0, surplus);
    const taken = items.slice(from, from + MAX_QUEUE_LENGTH);
    if (surplus > 0) {
      notify(FULL);
    }
    nativePlayer.unload();
    state.set(now => ({
      ...queue.replaced(now, taken, { index: index && index - from, shuffle }),
      sourceName,
      onFinished,
      // Repeat is turned off for podcasts and radio, which have no button for it,
      // and for a queue with `onFinished`, which would then never be called.
      repeat: taken[0].kind === 'track' && !onFinished ? now.repeat : 'off',
    }));
    if (startSec !== undefined) {
      controls.seek(startSec);
    }
    await controls.resume();
  }

  /**
   * Resolves to whether the items fitted in the queue. A radio station never
   * ends, so the items replace it.
   */
  async function enqueue(rule, items) {
    const current = queue.currentItemOf(state.get());
    if (!current || isLive(current)) {
      await play(items);
    } else if (state.get().entries.length + items.length > MAX_QUEUE_LENGTH) {
      notify(FULL);
      return false;
    } else {
      await edit(now => rule(now, items));
    }
    return true;
  }

  /** Takes entries out. With none left to come, the music stops. */
  function drop(isUnwanted) {
    const before = state.get();
    const toCome = before.entries.slice(queue.currentIndexOf(before));
    if (before.entries.every(isUnwanted)) {
      return clear();
    }
    if (toCome.every(isUnwanted) && before.repeat !== 'all') {
      controls.pause();
    }
    return edit(now => queue.without(now, isUnwanted));
  }

  function remove(key) {
    const before = state.get();
    const { positionSec } = playhead.get();
    const index = queue.indexOfKey(before, key);
    const removed = before.entries[index];
    const putBack = now => queue.withEntry(now, removed, index);

    function goBack() {
      nativePlayer.unload();
      state.set(now => ({ ...putBack(now), currentKey: key }));
      controls.seek(positionSec);
      return before.isPlaying ? controls.resume() : nativePlayer.sync();
    }

    drop(entry => entry === removed);
    return () => {
      const isSameQueue = state.get().keysUsed === before.keysUsed;
      return key === before.currentKey && isSameQueue
        ? goBack()
        : removed && edit(putBack);
    };
  }

  function move(key, toIndex) {
    const moved = state.get().entries.find(entry => entry.key === key);
    return moved && edit(now => queue.withEntry(now, moved, toIndex));
  }

  return {
    play,
    clear,
    drop,
    remove,
    move,
    playNext: items => enqueue(queue.withNext, items),
    add: items => enqueue(queue.withLast, items),
    toggleShuffle: () =>
      edit(queue.isShuffled(state.get()) ? queue.unshuffled : queue.shuffled),
  };
}
