// An album is `{ sourceId, folder }`. Without one, a call is about every photo.

/** A page of `{ items, total }` for an album and `{ from, offset, limit }`. */
export const fetchPhotos = (client, params, { signal }) =>
  client.get('photos', { params, signal });

/** `{ total, days, months }`, with an album's `title` or else `hasSources`. */
export const fetchPhotoCalendar = (client, album, { signal }) =>
  client.get('photos/calendar', { params: album, signal });

export const fetchPhotoAlbums = (client, { cursor, signal }) =>
  client.get('photos/albums', { params: { cursor }, signal });
