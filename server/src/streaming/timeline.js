import sortedLastIndex from 'lodash/sortedLastIndex';

/** Added to every timestamp, so that none is negative at the start. */
export const TIMESTAMP_OFFSET_SEC = 10;

// The first picture waits for one whole segment, so they are short.
const VIDEO_SEGMENT_SEC = 1;
const AUDIO_SEGMENT_SEC = 4;
const SHORTEST_SEGMENT_SEC = 0.75;

const MIN_FRAME_RATE = 2;
const MAX_FRAME_RATE = 61;
const USUAL_FRAME_RATE = 30;
const UNNOTICED_DELAY_SEC = 0.25;

/** How long after the start of its file a track begins. */
export const delayOf = (track, probe) =>
  Math.max(0, track.startSec - probe.startSec);

export const beginsWithFile = (track, probe) =>
  delayOf(track, probe) < UNNOTICED_DELAY_SEC;

/**
 * The steady frames that a converted video has: `rate` a second, the first at
 * `firstFrameSec`. They fall on the source's own frames, so that none is
 * dropped or doubled by rounding, and every run of the encoder finds the same.
 */
export function frameGrid(probe) {
  const own = probe.video.frameRate ?? USUAL_FRAME_RATE;
  const rate =
    (own * Math.ceil(MIN_FRAME_RATE / own)) / Math.ceil(own / MAX_FRAME_RATE);
  const delaySec = delayOf(probe.video, probe);
  return {
    rate,
    firstFrameSec: beginsWithFile(probe.video, probe)
      ? delaySec
      : delaySec % (1 / rate),
    framesPerSegment: Math.round(rate * VIDEO_SEGMENT_SEC),
  };
}

const steadyTimes = (firstSec, stepSec, endSec) =>
  Array.from(
    { length: Math.ceil(endSec / stepSec) },
    (_, count) => firstSec + count * stepSec,
  );

/** The times at which a file can be cut, from its start. */
function possibleCuts({ probe, durationSec }, keyframes) {
  if (!probe.video) {
    return steadyTimes(0, AUDIO_SEGMENT_SEC, durationSec);
  }
  const { rate, firstFrameSec, framesPerSegment } = frameGrid(probe);
  return (
    keyframes ??
    steadyTimes(firstFrameSec, framesPerSegment / rate, durationSec)
  );
}

function segmentStarts(file, keyframes) {
  const starts = [0];
  for (const cutSec of possibleCuts(file, keyframes)) {
    const roomSec = Math.min(cutSec - starts.at(-1), file.durationSec - cutSec);
    if (roomSec >= SHORTEST_SEGMENT_SEC) {
      starts.push(cutSec);
    }
  }
  return starts.map(startSec => file.offsetSec + startSec);
}

/** When each segment starts, in seconds from the item's start, before any is made. */
export class Timeline {
  /** `{ no, file, firstIndex, lastIndex }` for each of the version's files. */
  parts = [];
  #edges = [];

  /** `keyframes` has each file's keyframe times where the video is copied. */
  constructor(version, keyframes) {
    version.files.forEach((file, no) => {
      const firstIndex = this.#edges.length;
      this.#edges = this.#edges.concat(segmentStarts(file, keyframes?.[no]));
      this.parts.push({
        no,
        file,
        firstIndex,
        lastIndex: this.#edges.length - 1,
      });
    });
    this.count = this.#edges.length;
    this.#edges.push(version.durationSec);
  }

  startOf(index) {
    return this.#edges[index];
  }

  lengthOf(index) {
    return this.#edges[index + 1] - this.#edges[index];
  }

  partOf(index) {
    return this.parts.find(part => index <= part.lastIndex);
  }

  /** The segment that holds a time: -1 before the first, `count` past the last. */
  indexAt(timeSec) {
    return sortedLastIndex(this.#edges, timeSec) - 1;
  }

  /** The segment that a viewer at this position needs. */
  nearestIndex(positionSec) {
    return Math.min(this.indexAt(positionSec), this.count - 1);
  }
}
