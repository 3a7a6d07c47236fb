import { fetchArtistTracks, fetchShuffle } from '../../api/music';

/** What an item stands for in a queue: an album's or an artist's tracks, or itself. */
export async function tracksOf({ client, downloads }, item) {
  if (item.kind === 'album') {
    return item.children ?? (await downloads.fetchItem(item.id)).children;
  }
  if (item.kind === 'artist') {
    return (await fetchArtistTracks(client, item.id)).items;
  }
  return [item];
}

/** A track plays on into the rest of its album, if the album can be loaded. */
async function withinAlbum({ client, downloads }, track) {
  const album = { id: track.albumId, kind: 'album' };
  const items = await tracksOf({ client, downloads }, album).catch(() => []);
  const index = items.findIndex(({ id }) => id === track.id);
  return index === -1
    ? { items: [track] }
    : { items, index, sourceName: track.album };
}

/** The `{ items, index, sourceName }` that playing an item starts. */
export async function selectionOf({ client, downloads }, item) {
  if (item.albumId) {
    return withinAlbum({ client, downloads }, item);
  }
  const sourceName = item.seriesTitle ?? item.title;
  return { items: await tracksOf({ client, downloads }, item), sourceName };
}

/** The same for a shuffle of `{ artistId, genre, mood }`. */
export async function shuffleOf({ client }, filter, sourceName) {
  const { items } = await fetchShuffle(client, filter);
  return { items, sourceName, shuffle: true };
}
