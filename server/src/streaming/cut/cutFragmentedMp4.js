import { boxesOfStream } from '../../formats/mp4Boxes';
import { timesOf } from './fragmentTimes';

const join = boxes => Buffer.concat(boxes.map(box => box.bytes));

/** Each fragment's `boxes` and `times`, with the `header` that came before them all. */
async function* fragmentsOf(output) {
  let header = null;
  let boxes = [];
  for await (const box of boxesOfStream(output)) {
    boxes.push(box);
    if (box.type === 'moov') {
      [header, boxes] = [join(boxes), []];
    } else if (box.type === 'mdat') {
      yield { header, boxes, times: timesOf(boxes.at(-2)) };
      boxes = [];
    }
  }
}

/**
 * What `cutTransportStream` does, for fragmented MP4 with a fragment at each
 * keyframe. Every segment also has `header`, which a player needs first.
 */
export async function* cutFragmentedMp4(output, { segmentAt }) {
  let fragments = [];
  let index = -1;

  function* take({ isClosed }) {
    if (fragments.length > 0) {
      const data = join(fragments.flatMap(({ boxes }) => boxes));
      yield { index, header: fragments[0].header, data, isClosed };
      fragments = [];
    }
  }

  function* advanceTo(timeSec) {
    const reached = timeSec === undefined ? index : segmentAt('video', timeSec);
    if (reached > index) {
      yield* take({ isClosed: true });
      index = reached;
    }
  }

  for await (const fragment of fragmentsOf(output)) {
    yield* advanceTo(fragment.times?.startSec);
    fragments.push(fragment);
    // ffmpeg writes the next fragment only once it is whole, which is too long to wait.
    yield* advanceTo(fragment.times?.endSec);
  }
  yield* take({ isClosed: false });
}
