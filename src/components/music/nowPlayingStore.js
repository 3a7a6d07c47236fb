import { pauseTaps } from '../../stores/tapPause';
import { createStore } from '../../utils/createStore';

/** Whether the now-playing layer is over the app. */
export const nowPlayingStore = createStore(false);

export const openNowPlaying = () => nowPlayingStore.set(true);

export function closeNowPlaying() {
  if (nowPlayingStore.get()) {
    pauseTaps();
    nowPlayingStore.set(false);
  }
}
