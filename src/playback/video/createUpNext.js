import { playsAsVideo } from '../../../contract/kinds';
import { createStore } from '../../utils/createStore';
import { handoverSecOf, isTimeToPrepare, MAX_UNATTENDED } from './upNext';

/**
 * Follows an episode with the next. Its store is `{ prompt, secondsLeft }`, and
 * `prompt` is null, 'countdown', 'offer' (the countdown was cancelled and the
 * episode has ended) or 'stillWatching'. The countdown runs on the playhead, so
 * it pauses with the picture and needs no timer.
 */
export function createUpNext({ state, playhead, preparePlayback, playItem }) {
  const store = createStore({ prompt: null });
  let unattendedCount = 0;
  let episode = {};

  function playNext() {
    const next = state.get().item?.next;
    return next && playItem(next);
  }

  function prepareOnce({ item, quality, autoQuality }) {
    episode.preparing ??= preparePlayback(item.next, {
      qualities: { quality, autoQuality },
    });
  }

  function countDown({ item, stream }, positionSec) {
    episode.dueSec = handoverSecOf(stream, positionSec, episode.dueSec ?? null);
    if (episode.dueSec === null) {
      store.set({ prompt: null });
    } else if (positionSec < episode.dueSec) {
      store.set({
        prompt: 'countdown',
        secondsLeft: Math.ceil(episode.dueSec - positionSec),
      });
    } else {
      // A playlist of short clips must not stop every few minutes to ask.
      unattendedCount += item.kind === 'episode' ? 1 : 0;
      playNext();
    }
  }

  function review() {
    const now = state.get();
    const { positionSec } = playhead.get();
    if (!now.item?.next || !now.hasStarted || now.phase === 'stopped') {
      episode = {};
      store.set({ prompt: null });
      return;
    }
    if (
      playsAsVideo(now.item.next) &&
      isTimeToPrepare(now.stream, positionSec)
    ) {
      prepareOnce(now);
    }
    if (now.phase === 'ended') {
      store.set({ prompt: episode.isCancelled ? 'offer' : 'stillWatching' });
    } else if (episode.isCancelled || unattendedCount >= MAX_UNATTENDED) {
      store.set({ prompt: null });
    } else {
      countDown(now, positionSec);
    }
  }

  function noteTouch() {
    unattendedCount = 0;
  }

  playhead.subscribe(review);
  state.watch(({ phase }) => phase, review);
  // A pause may come from a headset or a display's remote, with no touch.
  state.watch(({ isPaused }) => isPaused, noteTouch);

  return {
    get: store.get,
    subscribe: store.subscribe,
    playNext,
    noteTouch,
    cancel() {
      episode.isCancelled = true;
      review();
    },
  };
}
