import { buffer } from 'node:stream/consumers';
import { Dependencies, HttpException, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { LocationsService } from '../../locations/locations.service';
import { matroskaKeyframes } from './matroskaKeyframes';
import { mp4Keyframes, standsAlone } from './videoPackets';

const READERS = {
  mkv: matroskaKeyframes,
  webm: matroskaKeyframes,
  mp4: mp4Keyframes,
};
const REMEMBERED_FILES = 200;
const DISTRUST_MS = 10 * 60_000;
const MAX_INDEX_BYTES = 64 * 1024 * 1024;
const LONGEST_GAP_SEC = 30;
// A file trimmed without encoding starts on a keyframe from before its start.
const FIRST_KEYFRAME_SEC = { from: -0.1, to: 0.5 };

const keyOf = file => `${file.id}:${file.revision}`;

function coversFile(times, durationSec) {
  const gapAfter = (time, at) => (times[at + 1] ?? durationSec) - time;
  return (
    times[0] >= FIRST_KEYFRAME_SEC.from &&
    times[0] <= FIRST_KEYFRAME_SEC.to &&
    times.map(gapAfter).every(gapSec => gapSec <= LONGEST_GAP_SEC)
  );
}

/** `read(start, length)`, which gives up before it has read a whole film. */
function indexReader(location, path) {
  let bytesLeft = MAX_INDEX_BYTES;
  return async (start, length) => {
    bytesLeft -= length;
    if (!(bytesLeft >= 0)) {
      throw new RangeError('The index is too large');
    }
    const end = start + length - 1;
    return buffer(await location.openStream(path, { start, end }));
  };
}

async function readCuts(file, { container, video, startSec }) {
  const timestamps = (await READERS[container]?.(file)) ?? [];
  const sample = timestamps[Math.floor(timestamps.length / 2)];
  const hasOpenGops =
    video.codec === 'h264' &&
    timestamps.length > 1 &&
    !(await standsAlone(file, sample));
  return hasOpenGops
    ? []
    : timestamps.map(time => time - startSec).sort((a, b) => a - b);
}

/** Where a file's video can be cut without encoding it. */
@Injectable()
@Dependencies(LocationsService)
export class KeyframesService {
  #known = new LRUCache({
    max: REMEMBERED_FILES,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale, { context: file }) =>
      file.keyframesSec ?? this.#readIndex(file),
  });

  constructor(locations) {
    this.locations = locations;
  }

  /** Seconds from the file's start, or null where it has no usable index. */
  async of(file) {
    const indexed = await this.#known.fetch(keyOf(file), { context: file });
    const times = indexed.filter(time => time < file.durationSec);
    return coversFile(times, file.durationSec) ? times : null;
  }

  /** Call when copying has failed. For a while the file then counts as having no index. */
  distrust(file) {
    this.#known.set(keyOf(file), [], { ttl: DISTRUST_MS });
  }

  async #readIndex({ sourceId, path, size, probe }) {
    const read = indexReader(await this.locations.of(sourceId), path);
    try {
      return await readCuts({ read, size }, probe);
    } catch (error) {
      if (error instanceof HttpException) {
        throw error;
      }
      // The index is broken, but the video may still be fit to convert.
      return [];
    }
  }
}
