import pick from 'lodash/pick';
import { refuse } from './refuse';

const PAGE_SIZE = 60;

// All that the real server's lists say of an item, of one kind or another.
const LIST_FIELDS = [
  ['id', 'kind', 'title', 'year', 'genres', 'durationSec', 'addedAt'],
  ['artworkUrl', 'artworkType', 'backdropUrl', 'thumbhash'],
  ['takenAt', 'width', 'height'],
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

export const findProgress = (state, profileId, itemId) =>
  state.progress.find(
    row => row.profileId === profileId && row.itemId === itemId,
  );

/** The item itself, or the parts of a series, a podcast or an album. */
export function playablesOf(state, item) {
  const parts = item.durationSec
    ? []
    : state.items.filter(part => (part.seriesId ?? part.albumId) === item.id);
  return parts.length > 0 ? parts : [item];
}

/** An item as one profile sees it in a list. */
export function presentItem(state, profile, item) {
  const row = findProgress(state, profile.id, item.id);
  const key = `${profile.id}/${item.id}`;
  const isFavorite = state.marks[key]?.isFavorite ?? false;
  return {
    ...pick(item, LIST_FIELDS),
    isFavorite,
    isWatched: playablesOf(state, item)
      .map(({ id }) => findProgress(state, profile.id, id))
      .every(progress => Boolean(progress?.watchedAt ?? progress?.finished)),
    ...(isFavorite && { favoritedAt: state.favoritedAt[key] }),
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
