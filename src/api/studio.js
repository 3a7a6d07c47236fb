/** A page of camera clips, with the `cameras` and `formats` to filter by. */
export const fetchClips = (client, { camera, format, cursor, signal }) =>
  client.get('clips', { params: { camera, format, cursor }, signal });

/** Whether a clip plays and from what, its files and its filmstrip. */
export const fetchClip = (client, itemId, { signal } = {}) =>
  client.get(`clips/${itemId}`, { signal });

/** Has the server make this clip's proxy ahead of the others. */
export const developClip = (client, itemId) =>
  client.post(`clips/${itemId}/proxy`);
