import { EMPTY_QUEUE } from './queue';

export const INITIAL_STATE = {
  ...EMPTY_QUEUE,
  // What the queue was started from, such as an album's or a playlist's name.
  sourceName: null,
  // Called once this queue has played to its end.
  onFinished: null,
  // 'off', 'all' or 'one'
  repeat: 'off',
  // The speed of podcasts. Music always plays at its own.
  speechRate: 1,
  // Whether the listener wants it to play. This stays true while it buffers.
  isPlaying: false,
  isWaiting: false,
  // The sentence that says why it stopped by itself.
  problem: null,
  // `{ after, endsAtMs }` while the sleep timer runs.
  sleep: null,
};

export const isLive = item => item?.kind === 'radio';

export const isSpeech = item => item?.kind === 'podcastEpisode';

/** Who an item is by: a track's artist, or an episode's podcast. */
export const creditOf = item => item.artist ?? item.seriesTitle;
