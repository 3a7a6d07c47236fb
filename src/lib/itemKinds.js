function kind(name, heading, shape, traits = {}) {
  return { name, plural: `${name}s`, heading, shape, ...traits };
}

const VIDEO = { isVideo: true, isWatchable: true };

const AUDIO = { isAudio: true };

const KINDS = {
  movie: kind('movie', 'Movies', 'poster', VIDEO),
  series: kind('series', 'Series', 'poster', {
    plural: 'series',
    isWatchable: true,
  }),
  episode: kind('episode', 'Episodes', 'still', VIDEO),
  homevideo: kind('home video', 'Home videos', 'still', VIDEO),
  youtube: kind('YouTube video', 'YouTube', 'still', VIDEO),
  rawClip: kind('clip', 'Clips', 'still', { isVideo: true }),
  extra: kind('extra', 'Extras', 'still', { isVideo: true }),
  album: kind('album', 'Albums', 'square', AUDIO),
  track: kind('track', 'Tracks', 'square', AUDIO),
  artist: kind('artist', 'Artists', 'circle', AUDIO),
  person: kind('person', 'People', 'circle', { plural: 'people' }),
  photo: kind('photo', 'Photos', 'square'),
  podcast: kind('podcast', 'Podcasts', 'square'),
  podcastEpisode: kind('podcast episode', 'Podcast episodes', 'square', AUDIO),
  radio: kind('radio station', 'Radio', 'square', { ...AUDIO, hasLogo: true }),
  iptv: kind('TV channel', 'IPTV', 'square', { hasLogo: true }),
};

const UNKNOWN_KIND = kind('item', 'Other', 'square');

/**
 * How the app speaks of and draws a kind of item:
 * `{ name, plural, heading, shape, isVideo, isAudio, isWatchable, hasLogo }`.
 */
export function aboutKind(kindId) {
  return KINDS[kindId] ?? UNKNOWN_KIND;
}
