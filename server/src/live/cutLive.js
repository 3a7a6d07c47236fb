import { cutFragmentedMp4 } from '../streaming/cut/cutFragmentedMp4';
import { cutTransportStream } from '../streaming/cut/cutTransportStream';
import { SEGMENT_SEC } from './liveArgs';

const CUTTERS = { ts: cutTransportStream, fmp4: cutFragmentedMp4 };
// A keyframe that is due on the second can come a frame early.
const SLACK_SEC = 0.1;

/** Cuts an endless output at its keyframes, into `{ data, header, durationSec }`. */
export async function* cutLive(output, { video, audio }, segmentFormat) {
  const kinds = [video && 'video', audio.length > 0 && 'audio'].filter(Boolean);
  const fullSec = SEGMENT_SEC - (video ? SLACK_SEC : 0);
  const spans = new Map();
  let newest = -1;

  function segmentAt(kind, timestamp) {
    const span = spans.get(newest);
    if (span) {
      span.endSec = timestamp;
    }
    const isFull = !span || timestamp - span.startSec > fullSec;
    if (kind === kinds[0] && isFull) {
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
