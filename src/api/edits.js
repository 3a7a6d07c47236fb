/** `{ editedFields, folders: [{ sourceId, folder, name, edits }] }` of an item. */
export function fetchEdits(client, itemId, { signal }) {
  return client.get(`items/${itemId}/edits`, { signal });
}

export function editItem(client, itemId, fields) {
  return client.patch(`items/${itemId}`, { body: fields });
}

export function undoItemEdits(client, itemId) {
  return client.delete(`items/${itemId}/edits`);
}

// The server rewrites every item in the folder before it answers.
const FOLDER_TIMEOUT_MS = 120_000;

/** Resolves to `{ itemCount }`. */
export function editFolder(client, { sourceId, folder }, changes) {
  return client.patch(`sources/${sourceId}/edits`, {
    body: { folder, ...changes },
    timeoutMs: FOLDER_TIMEOUT_MS,
  });
}

export function undoFolderEdits(client, { sourceId, folder }) {
  return client.delete(`sources/${sourceId}/edits`, {
    params: { folder },
    timeoutMs: FOLDER_TIMEOUT_MS,
  });
}

/** `[{ atSec, url }]`: frames from across a video, to choose its artwork from. */
export function fetchFrames(client, itemId, { signal }) {
  return client.get(`items/${itemId}/frames`, { signal });
}

export function chooseFrame(client, itemId, role, frameAtSec) {
  return client.put(`items/${itemId}/artwork/${role}`, {
    body: { frameAtSec },
  });
}

export function undoArtworkChoice(client, itemId, role) {
  return client.delete(`items/${itemId}/artwork/${role}`);
}
