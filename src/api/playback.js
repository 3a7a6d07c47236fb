// Subtitles inside a large file can't be sent until all of it has been read.
const CUES_TIMEOUT_MS = 10 * 60_000;

export const startPlayback = (client, itemId, body) =>
  client.post(`playback/${itemId}`, { body, isRepeatable: true });

export const prepareStream = (client, itemId, body, neighbour) =>
  client.post(`playback/${itemId}/prepare`, {
    body,
    params: { neighbour },
    isRepeatable: true,
  });

export const stopPlayback = (client, sessionId) =>
  client.delete(`playback/sessions/${sessionId}`, { isRepeatable: true });

export const fetchPlaybackStatus = (client, sessionId) =>
  client.get(`playback/sessions/${sessionId}`);

export const fetchCues = (client, cuesUrl, { signal }) =>
  client.get(cuesUrl, { signal, timeoutMs: CUES_TIMEOUT_MS });

/** Fetches `bytes` and drops them. As a blob they never enter JavaScript. */
export async function fetchThroughputSample(client, { bytes, timeoutMs }) {
  await client.get('throughput', {
    params: { bytes },
    responseType: 'blob',
    isRepeatable: false,
    timeoutMs,
  });
}
