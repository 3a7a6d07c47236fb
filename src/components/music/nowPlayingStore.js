import { createStore } from '../../lib/createStore';

/** Whether the now-playing layer is over the app. */
export const nowPlayingStore = createStore(false);

export const openNowPlaying = () => nowPlayingStore.set(true);

export const closeNowPlaying = () => nowPlayingStore.set(false);
