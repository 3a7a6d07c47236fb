import { DOWNLOAD_QUALITIES, MAX_DOWNLOAD_IDS } from '../../contract/downloads';

async function postInBatches(client, path, { itemIds, ...rest }, signal) {
  const answers = [];
  for (let start = 0; start < itemIds.length; start += MAX_DOWNLOAD_IDS) {
    const body = {
      ...rest,
      itemIds: itemIds.slice(start, start + MAX_DOWNLOAD_IDS),
    };
    answers.push(await client.post(path, { body, signal, isRepeatable: true }));
  }
  return answers;
}

/** `{ state, url, etag, bytesTotal, preparedId, preparedFraction }`, and what a player needs. */
export const askForDownload = (client, itemId, body, { signal }) =>
  client.post(`downloads/${itemId}`, { body, signal, isRepeatable: true });

/** Tells the server that this phone has no more use for a file that it prepared. */
export const releasePrepared = (client, preparedId) =>
  client.delete(`downloads/prepared/${preparedId}`);

/** `[{ quality, bytes, isExact }]` for all of `{ itemIds, device }` together. */
export async function fetchDownloadSizes(client, body, { signal }) {
  const answers = await postInBatches(client, 'downloads/sizes', body, signal);
  return DOWNLOAD_QUALITIES.map(quality => {
    const sizes = answers.flat().map(item => item.sizes[quality]);
    return {
      quality,
      bytes: sizes.reduce((sum, size) => sum + size.bytes, 0),
      isExact: sizes.every(size => size.isExact),
    };
  });
}

/** Those of `{ itemIds, profileId }` that are past that profile's limits. It need not be open. */
export async function fetchForbiddenIds(client, body) {
  const answers = await postInBatches(client, 'downloads/forbidden', body);
  return answers.flatMap(answer => answer.forbiddenIds);
}

/** Tells an item that is past a profile's limits from one that is gone. Both get a 404. */
export async function isHiddenFrom(client, profileId, itemId) {
  const body = { profileId, itemIds: [itemId] };
  return (await fetchForbiddenIds(client, body)).length > 0;
}

/** Fresh list `items`, and the `forbiddenIds` that are now past the profile's limits. */
export async function reviewDownloads(client, itemIds) {
  const answers = await postInBatches(client, 'downloads/review', { itemIds });
  return {
    items: answers.flatMap(answer => answer.items),
    forbiddenIds: answers.flatMap(answer => answer.forbiddenIds),
  };
}
