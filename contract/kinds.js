// The server's console loads this file unbundled, so it can import no package.

/** Every trait that a kind can state, with the value that it has otherwise. */
const USUAL = {
  /** What one is called, and the heading over several. */
  name: 'item',
  heading: 'Other',
  /** Its picture is a 'poster', a 'still', a 'square' or a 'circle'. */
  shape: 'square',

  /** 'video', 'audio' or 'picture'. A kind that only gathers others has none. */
  media: null,
  /** The kind of its children. */
  holds: null,
  /** The type of subscription that it comes from. The rest come from folders. */
  subscription: null,
  /** A subscription has just one of these, which stands for it. */
  isWholeSubscription: false,
  isFilmOrTv: false,
  isMusic: false,
  /** It was shot with a camera, and is known by its date and its folder. */
  isShot: false,
  /** It plays from a proxy, since ffmpeg may be unable to read its own file. */
  isRaw: false,
  /** It is always live, and its picture is a logo. */
  isStation: false,
  /** It is one of a show's instalments, which play in order. */
  isEpisode: false,
  /** It is a whole work, which Home may suggest. */
  isWork: false,

  /** The Library, Search and Favorites list it. */
  isListed: true,
  /** Without an age rating, it is hidden from a profile with an age limit. */
  needsRating: true,
  /** It can be marked as watched. */
  isWatchable: false,
  playsInChannels: false,
  /** A tap plays it, as it has no page of its own. */
  playsOnOpening: false,
  /** It is on the page of each person whom it credits. */
  hasCredits: false,
  /** A tap on one of its genres shows that genre in the Library. */
  isBrowsedByGenre: false,
  /** Recently added shows it 'alone', 'byParent' or 'byFolder', if at all. */
  arrives: null,
};

/** What each kind of item is and can do, in the order in which lists group them. */
const TABLE = {
  movie: {
    name: 'movie',
    heading: 'Movies',
    shape: 'poster',
    media: 'video',
    isFilmOrTv: true,
    isWork: true,
    isWatchable: true,
    playsInChannels: true,
    hasCredits: true,
    isBrowsedByGenre: true,
    arrives: 'alone',
  },
  series: {
    name: 'series',
    plural: 'series',
    heading: 'Series',
    shape: 'poster',
    holds: 'episode',
    isFilmOrTv: true,
    isWork: true,
    isWatchable: true,
    hasCredits: true,
    isBrowsedByGenre: true,
  },
  episode: {
    name: 'episode',
    heading: 'Episodes',
    shape: 'still',
    media: 'video',
    isFilmOrTv: true,
    isEpisode: true,
    isWatchable: true,
    playsInChannels: true,
    hasCredits: true,
    arrives: 'byParent',
  },
  // Albums and tracks name their artists, and are not their children.
  artist: {
    name: 'artist',
    heading: 'Artists',
    shape: 'circle',
    isMusic: true,
    needsRating: false,
  },
  album: {
    name: 'album',
    heading: 'Albums',
    holds: 'track',
    isMusic: true,
    isWork: true,
    needsRating: false,
    hasCredits: true,
    arrives: 'alone',
  },
  track: {
    name: 'track',
    heading: 'Tracks',
    media: 'audio',
    isMusic: true,
    needsRating: false,
    playsInChannels: true,
    playsOnOpening: true,
  },
  homevideo: {
    name: 'home video',
    heading: 'Home videos',
    shape: 'still',
    media: 'video',
    isShot: true,
    needsRating: false,
    isWatchable: true,
    playsInChannels: true,
    hasCredits: true,
    isBrowsedByGenre: true,
    arrives: 'alone',
  },
  photo: {
    name: 'photo',
    heading: 'Photos',
    media: 'picture',
    isShot: true,
    needsRating: false,
    arrives: 'byFolder',
  },
  podcast: {
    name: 'podcast',
    heading: 'Podcasts',
    holds: 'podcastEpisode',
    subscription: 'podcast',
    isWholeSubscription: true,
    isBrowsedByGenre: true,
  },
  podcastEpisode: {
    name: 'podcast episode',
    heading: 'Podcast episodes',
    media: 'audio',
    subscription: 'podcast',
    isEpisode: true,
    isWatchable: true,
    playsInChannels: true,
    arrives: 'byParent',
  },
  radio: {
    name: 'radio station',
    heading: 'Radio',
    media: 'audio',
    subscription: 'radio',
    isWholeSubscription: true,
    isStation: true,
    playsOnOpening: true,
  },
  youtubeChannel: {
    name: 'YouTube channel',
    heading: 'YouTube channels',
    shape: 'circle',
    holds: 'youtube',
    subscription: 'youtube',
    isWholeSubscription: true,
  },
  youtube: {
    name: 'YouTube video',
    heading: 'YouTube',
    shape: 'still',
    media: 'video',
    subscription: 'youtube',
    isEpisode: true,
    isWatchable: true,
    playsInChannels: true,
    isBrowsedByGenre: true,
    arrives: 'alone',
  },
  iptv: {
    name: 'TV channel',
    heading: 'IPTV',
    media: 'video',
    subscription: 'iptv',
    isStation: true,
    playsOnOpening: true,
  },
  rawClip: {
    name: 'clip',
    heading: 'Clips',
    shape: 'still',
    media: 'video',
    isShot: true,
    isRaw: true,
    needsRating: false,
    arrives: 'byFolder',
  },
  extra: {
    name: 'extra',
    heading: 'Extras',
    shape: 'still',
    media: 'video',
    isListed: false,
  },
  // A person is no item of the library, but is drawn as one.
  person: {
    name: 'person',
    plural: 'people',
    heading: 'People',
    shape: 'circle',
    isListed: false,
  },
};

/** A row of the table with every trait, and with those that follow from them. */
function completed(row) {
  const kind = { ...USUAL, ...row };
  const hasFiles = kind.media !== null && kind.subscription === null;
  return {
    plural: `${kind.name}s`,
    ...kind,
    hasFiles,
    plays: kind.media === 'video' || kind.media === 'audio',
    /** It is a video with a start and an end. */
    isVideo: kind.media === 'video' && !kind.isStation,
    /** It is a video whose files ffmpeg can probe, and take frames from. */
    isVideoFile: kind.media === 'video' && hasFiles && !kind.isRaw,
    /** The music player plays it, or the tracks that it gathers. */
    isAudio: kind.media === 'audio' || kind.isMusic,
    isShow: Boolean(TABLE[kind.holds]?.isEpisode),
    /** It is known by the day on which it came out. */
    isDated: kind.isEpisode && kind.subscription !== null,
  };
}

const KINDS = new Map(
  Object.entries(TABLE).map(([id, row]) => [id, completed(row)]),
);

// A newer server may send a kind that this app has never heard of.
const UNKNOWN_KIND = completed({});

export const aboutKind = id => KINDS.get(id) ?? UNKNOWN_KIND;

/** The ids of the kinds whose traits pass `test`, in the order of the table. */
export const kindsWhere = test =>
  [...KINDS.keys()].filter(id => test(aboutKind(id)));

export const LISTED_KINDS = kindsWhere(kind => kind.isListed);
export const PARENT_KINDS = kindsWhere(kind => kind.holds);
export const VIDEO_FILE_KINDS = kindsWhere(kind => kind.isVideoFile);
export const WORK_KINDS = kindsWhere(kind => kind.isWork);

/** Movies and series, and then the videos that they consist of. */
export const FILM_AND_TV_WORKS = kindsWhere(
  kind => kind.isFilmOrTv && kind.isWork,
);
export const FILM_AND_TV_VIDEOS = kindsWhere(
  kind => kind.isFilmOrTv && kind.plays,
);

/** What the timeline of Photos shows. */
export const TIMELINE_KINDS = kindsWhere(kind => kind.isShot && !kind.isRaw);

export const canBeWatched = item =>
  aboutKind(item.kind).isWatchable && !item.isLive;

export const watchedWordOf = item =>
  item.kind === 'podcastEpisode' ? 'played' : 'watched';

/** A podcast's episode is audio unless its feed says that it has a picture. */
export const playsAsVideo = item =>
  Boolean(aboutKind(item.kind).isVideo || item.hasVideo);
