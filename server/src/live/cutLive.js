import { cutFragmentedMp4 } from '../streaming/cut/cutFragmentedMp4';
import { cutTransportStream } from '../streaming/cut/cutTransportStream';
import { SEGMENT_SEC } from './liveArgs';

const CUTTERS = { ts: cutTransportStream, fmp4: cutFragmentedMp4 };
// A keyframe that is due on the second can come a frame early.
const SLACK_SEC = 0.1;
// Where keyframes are far apart, the one at a change of scene must end a segment
// too. Waiting for the next would outgrow the playlist's target duration.
const FAR_APART_SEC = 1.5;
const SHORTEST_SEC = 0.4;

/** Cuts an endless output at its keyframes, into `{ data, header, durationSec }`. */
export async function* cutLive(output, { video, audio }, segmentFormat) {
  const kinds = [video && 'video', audio.length > 0 && 'audio'].filter(Boolean);
  const spans = new Map();
  let fullSec = SEGMENT_SEC - (video ? SLACK_SEC : 0);
  let newest = -1;

  function segmentAt(kind, timestamp) {
    const span = spans.get(newest);
    if (span) {
      span.endSec = timestamp;
    }
    const isFull = !span || timestamp - span.startSec > fullSec;
    if (kind === kinds[0] && isFull) {
      if (video && span && timestamp - span.startSec > FAR_APART_SEC) {
        fullSec = SHORTEST_SEC;
      }
      newest += 1;
      spans.set(newest, { startSec: timestamp, endSec: timestamp });
    }
    return newest;
  }

  const options = { kinds, startSec: 0, segmentAt };
  for await (const { index, data, header } of CUTTERS[segmentFormat](
    output,
    options,
  )) {
    const span = spans.get(index);
    spans.delete(index);
    if (span && span.endSec > span.startSec) {
      yield { data, header, durationSec: span.endSec - span.startSec };
    }
  }
}
