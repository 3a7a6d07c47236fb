import { fetchThroughputSample } from '../../api/playback';

const TIMEOUT_MS = 5000;

async function timeSampleMs(client, bytes) {
  const startMs = Date.now();
  await fetchThroughputSample(client, { bytes, timeoutMs: TIMEOUT_MS });
  return Date.now() - startMs;
}

const bitsPerSec = (bytes, elapsedMs) =>
  (bytes * 8000) / Math.max(elapsedMs, 1);

/**
 * The link's speed in bits a second, or null where it can't be told. The bytes
 * come from the server's memory, so a slow encoder or disk does not count.
 */
export async function measureThroughput(client, bytes) {
  try {
    const roundTripMs = await timeSampleMs(client, 0);
    const sampleMs = await timeSampleMs(client, bytes);
    // The round trip is taken off, but at most half the time. Otherwise one
    // slow round trip would make the connection look endlessly fast.
    return bitsPerSec(bytes, Math.max(sampleMs - roundTripMs, sampleMs / 2));
  } catch (error) {
    return error.reason === 'slow' ? bitsPerSec(bytes, TIMEOUT_MS) : null;
  }
}
