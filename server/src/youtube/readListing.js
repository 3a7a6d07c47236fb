import maxBy from 'lodash/maxBy';

const CLOSED = ['private', 'premium_only', 'subscriber_only', 'needs_auth'];
const BANNER_FROM_RATIO = 2;

const widest = pictures => (maxBy(pictures, 'width') ?? pictures.at(-1))?.url;

/** A channel, from yt-dlp's listing of any of its tabs. */
export function readChannel(listing) {
  const pictures = listing.thumbnails;
  const named = id => pictures.find(picture => picture.id === id)?.url;
  return {
    id: listing.channel_id ?? listing.id,
    // `title` has the tab's name on its end.
    title: listing.channel ?? listing.uploader ?? listing.title,
    description: listing.description,
    pictureUrl:
      named('avatar_uncropped') ??
      widest(pictures.filter(({ width, height }) => width === height)),
    backdropUrl:
      named('banner_uncropped') ??
      widest(
        pictures.filter(
          ({ width, height }) => width > BANNER_FROM_RATIO * height,
        ),
      ),
  };
}

const canBeWatched = entry =>
  entry.id !== null &&
  entry.live_status !== 'is_upcoming' &&
  !CLOSED.includes(entry.availability);

/**
 * The videos on a tab that can be watched, newest first. YouTube lists dates
 * such as "2 weeks ago", so each is kept just before the one above it.
 */
export function readVideos(listing, now) {
  let previousMs = Number(now);
  return (listing?.entries ?? []).filter(canBeWatched).map(entry => {
    previousMs = Math.min(
      previousMs - 1000,
      entry.timestamp * 1000 || Infinity,
    );
    const addedAt = new Date(previousMs);
    return {
      matchKey: entry.id,
      title: entry.title ?? 'Untitled video',
      description: entry.description,
      durationSec: entry.duration,
      addedAt,
      year: entry.timestamp ? addedAt.getFullYear() : null,
      pictureUrl: widest(entry.thumbnails),
      isLive: entry.live_status === 'is_live',
      feedEntry: { url: entry.url },
    };
  });
}
