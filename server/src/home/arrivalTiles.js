import orderBy from 'lodash/orderBy';

function episodesCaption({ count, seasons }) {
  if (seasons.length === 0) {
    return `${count} episodes`;
  }
  const numbered = seasons.filter(season => season > 0);
  if (numbered.length > 1) {
    return `${numbered.length} seasons · ${count} episodes`;
  }
  return `${
    numbered.length === 1 ? `Season ${numbered[0]}` : 'Specials'
  } · ${count} episodes`;
}

function tileOf(arrival) {
  const { id, kind, parentId, count, hasMore, sourceId, folder } = arrival;
  if (count === 1) {
    return { id };
  }
  if (parentId) {
    return { id: parentId, caption: episodesCaption(arrival) };
  }
  const things = kind === 'photo' ? 'photos' : 'clips';
  return {
    id,
    caption: `${count}${hasMore ? '+' : ''} ${things}`,
    ...(kind === 'photo' && { photoAlbum: { sourceId, folder } }),
  };
}

/** Recently added, as `[{ id, caption? }]`. What came together is one tile. */
export const arrivalTiles = (arrivals, limit) =>
  orderBy(arrivals, 'addedAt', 'desc').slice(0, limit).map(tileOf);
