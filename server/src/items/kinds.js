/** The kind of child that each container holds. */
export const CHILD_KIND = {
  series: 'episode',
  album: 'track',
  podcast: 'podcastEpisode',
  youtubeChannel: 'youtube',
};

export const SUBSCRIBED_SHOW_KINDS = ['podcast', 'youtubeChannel'];

/** What is worth coming back to in the middle. A song or a live stream is not. */
export const RESUMABLE_KINDS = [
  'movie',
  'episode',
  'extra',
  'homevideo',
  'rawClip',
  'podcastEpisode',
  'youtube',
];

/** The whole works that Home suggests. */
export const SUGGESTED_KINDS = ['movie', 'series', 'album'];
