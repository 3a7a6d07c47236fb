function kind(name, heading, shape, traits = {}) {
  return { name, plural: `${name}s`, heading, shape, ...traits };
}

const VIDEO = { isVideo: true, isWatchable: true };
const AUDIO = { isAudio: true };
const MUSIC = { isAudio: true, isMusic: true };

const KINDS = {
  movie: kind('movie', 'Movies', 'poster', VIDEO),
  series: kind('series', 'Series', 'poster', {
    plural: 'series',
    isWatchable: true,
  }),
  episode: kind('episode', 'Episodes', 'still', VIDEO),
  homevideo: kind('home video', 'Home videos', 'still', VIDEO),
  youtubeChannel: kind('YouTube channel', 'YouTube channels', 'circle'),
  youtube: kind('YouTube video', 'YouTube', 'still', {
    ...VIDEO,
    isDated: true,
  }),
  rawClip: kind('clip', 'Clips', 'still', { isVideo: true }),
  extra: kind('extra', 'Extras', 'still', { isVideo: true }),
  album: kind('album', 'Albums', 'square', MUSIC),
  track: kind('track', 'Tracks', 'square', { ...MUSIC, playsOnOpening: true }),
  artist: kind('artist', 'Artists', 'circle', MUSIC),
  person: kind('person', 'People', 'circle', { plural: 'people' }),
  photo: kind('photo', 'Photos', 'square'),
  podcast: kind('podcast', 'Podcasts', 'square'),
  podcastEpisode: kind('podcast episode', 'Podcast episodes', 'square', {
    ...AUDIO,
    isWatchable: true,
    isDated: true,
  }),
  radio: kind('radio station', 'Radio', 'square', {
    ...AUDIO,
    playsOnOpening: true,
    hasLogo: true,
  }),
  iptv: kind('TV channel', 'IPTV', 'square', {
    playsOnOpening: true,
    hasLogo: true,
  }),
};

const UNKNOWN_KIND = kind('item', 'Other', 'square');

/**
 * How the app speaks of and draws a kind of item:
 * `{ name, plural, heading, shape, isVideo, isAudio, isMusic, isWatchable,
 * playsOnOpening, isDated, hasLogo }`.
 */
export function aboutKind(kindId) {
  return KINDS[kindId] ?? UNKNOWN_KIND;
}

export const canBeWatched = item =>
  Boolean(aboutKind(item.kind).isWatchable) && !item.isLive;

export const watchedWordOf = item =>
  item.kind === 'podcastEpisode' ? 'played' : 'watched';

/** A podcast's episode is sound unless its feed says that it has a picture. */
export const playsAsVideo = item =>
  Boolean(aboutKind(item.kind).isVideo || item.hasVideo);
