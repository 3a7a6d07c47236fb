import pick from 'lodash/pick';
import { refuse } from './refuse';

const PAGE_SIZE = 60;

// All that the real server's lists say of an item, of one kind or another.
const LIST_FIELDS = [
  ['id', 'kind', 'title', 'year', 'genres', 'durationSec', 'addedAt'],
  ['artworkUrl', 'backdropUrl', 'thumbhash', 'takenAt', 'width', 'height'],
  ['seriesId', 'seriesTitle', 'season', 'episode', 'episodeEnd', 'airedAt'],
  ['albumId', 'album', 'artist', 'discNo', 'trackNo'],
  ['parentId', 'subscriptionId', 'isLive', 'hasVideo'],
].flat();

export function findItem(state, itemId) {
  return (
    state.items.find(item => item.id === itemId) ??
    refuse(404, 'That item is no longer in the library.')
  );
}

/** An item as one profile sees it in a list. */
export function presentItem(state, profile, item) {
  const row = state.progress.find(
    ({ profileId, itemId }) => profileId === profile.id && itemId === item.id,
  );
  const marks = state.marks[`${profile.id}/${item.id}`];
  return {
    ...pick(item, LIST_FIELDS),
    isFavorite: marks?.isFavorite ?? false,
    isWatched: marks?.isWatched ?? row?.finished ?? false,
    ...(item.kind === 'rawClip' && {
      isPlayable: item.clip?.state !== 'unplayable',
    }),
    ...(row && { progress: pick(row, 'positionSec', 'finished', 'updatedAt') }),
  };
}

export function pageOf(
  items,
  { offset = 0, cursor = offset, limit = PAGE_SIZE },
) {
  const end = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), end),
    total: items.length,
    nextCursor: end < items.length ? String(end) : null,
  };
}
