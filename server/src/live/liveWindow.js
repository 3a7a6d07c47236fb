import sumBy from 'lodash/sumBy';
import { SEGMENT_SEC } from './liveArgs';

// Players need three segments before the end of a live playlist to start from.
const LEAD_SEGMENTS = 3;
const SLACK_SEC = 0.5;
// An iPhone stops if the target duration changes, and a copied picture's next
// keyframe may come later than those before it.
const COPIED_TARGET_SEC = 2;
const KEPT_SEGMENTS = 15;
const KEPT_SEC = 30;
const AMPLE_LEAD_SEC = 6;
const DEFAULT_MAX_BYTES = 64e6;

/** The newest segments of a live stream, held in memory, and their playlist. */
export class LiveWindow {
  #segments = [];
  #nextNo = 0;

  constructor({ hasCopiedPicture, maxBytes = DEFAULT_MAX_BYTES } = {}) {
    this.maxBytes = maxBytes;
    this.targetSec = hasCopiedPicture ? COPIED_TARGET_SEC : SEGMENT_SEC;
    /** How much a player needs to start with. */
    this.enoughSec = LEAD_SEGMENTS * this.targetSec - SLACK_SEC;
  }

  /** How far players stay behind a source that sends enough ahead. */
  get leadSec() {
    return Math.max(LEAD_SEGMENTS * this.targetSec, AMPLE_LEAD_SEC);
  }

  /** Takes `{ data, header, durationSec, runNo }`. Each run has timestamps of its own. */
  add(segment) {
    const segments = this.#segments;
    segments.push({ ...segment, no: this.#nextNo });
    this.#nextNo += 1;
    this.targetSec = Math.max(this.targetSec, Math.round(segment.durationSec));
    const isTooLarge = () =>
      (segments.length > KEPT_SEGMENTS &&
        sumBy(segments, 'durationSec') > KEPT_SEC) ||
      sumBy(segments, 'data.length') > this.maxBytes;
    while (segments.length > 1 && isTooLarge()) {
      segments.shift();
    }
  }

  segment(no) {
    return this.#segments.find(segment => segment.no === no)?.data;
  }

  header(runNo) {
    return this.#segments.find(segment => segment.runNo === runNo)?.header;
  }

  playlist() {
    const [first] = this.#segments;
    const linesOf = ({ no, runNo, header, durationSec }, at) => {
      const beginsRun = runNo !== this.#segments[at - 1]?.runNo;
      return [
        beginsRun && at > 0 && '#EXT-X-DISCONTINUITY',
        beginsRun && header && `#EXT-X-MAP:URI="headers/${runNo}.mp4"`,
        `#EXTINF:${durationSec.toFixed(3)},`,
        `segments/${no}.${header ? 'm4s' : 'ts'}`,
      ];
    };
    return [
      '#EXTM3U',
      '#EXT-X-VERSION:6',
      `#EXT-X-TARGETDURATION:${this.targetSec}`,
      `#EXT-X-START:TIME-OFFSET=-${this.leadSec}`,
      `#EXT-X-MEDIA-SEQUENCE:${first.no}`,
      `#EXT-X-DISCONTINUITY-SEQUENCE:${first.runNo}`,
      ...this.#segments.flatMap(linesOf).filter(Boolean),
      '',
    ].join('\n');
  }
}
