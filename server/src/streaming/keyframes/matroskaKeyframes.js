import { childrenOf, elementAt, numberIn, segmentOf } from '../../formats/ebml';

// The demuxing libraries keep a Matroska file's cues to themselves and read
// every cluster to list its keyframes, so the cues are read here.

const ID = {
  segment: 0x18538067,
  seekHead: 0x114d9b74,
  seek: 0x4dbb,
  seekId: 0x53ab,
  seekPosition: 0x53ac,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  tracks: 0x1654ae6b,
  track: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  cluster: 0x1f43b675,
  cues: 0x1c53bb6b,
  cuePoint: 0xbb,
  cueTime: 0xb3,
  cuePosition: 0xb7,
  cueTrack: 0xf7,
};
const VIDEO_TYPE = 1;
const DEFAULT_TICK_NS = 1e6;
const MAX_LEADING_ELEMENTS = 32;

async function bodyAt(file, position) {
  const { start, length } = await elementAt(file, position);
  return file.read(start, length);
}

/** Where the top-level elements are: before the media, or in the seek head. */
async function findElements(file) {
  const segment = await segmentOf(file);
  const positions = new Map();
  const followSeekHead = async position => {
    for (const seek of childrenOf(await bodyAt(file, position), ID.seek)) {
      const target = segment.start + numberIn(seek, ID.seekPosition);
      positions.set(numberIn(seek, ID.seekId), target);
    }
  };

  let position = segment.start;
  for (let count = 0; count < MAX_LEADING_ELEMENTS; count++) {
    const { id, end } = await elementAt(file, position);
    if (id === ID.cluster) {
      break;
    } else if (id === ID.seekHead) {
      await followSeekHead(position);
    } else {
      positions.set(id, position);
    }
    position = end;
  }
  // An edited file keeps its full seek head at the end.
  if (!positions.has(ID.cues) && positions.has(ID.seekHead)) {
    await followSeekHead(positions.get(ID.seekHead));
  }
  return positions;
}

/** The timestamps of the video's indexed keyframes. */
export async function matroskaKeyframes(file) {
  const positions = await findElements(file);
  if (!positions.has(ID.cues)) {
    return [];
  }
  const bodyOf = id => bodyAt(file, positions.get(id));
  const tickNs =
    numberIn(await bodyOf(ID.info), ID.timestampScale) ?? DEFAULT_TICK_NS;
  const video = childrenOf(await bodyOf(ID.tracks), ID.track).find(
    track => numberIn(track, ID.trackType) === VIDEO_TYPE,
  );
  const videoNumber = numberIn(video, ID.trackNumber);
  const isVideo = position => numberIn(position, ID.cueTrack) === videoNumber;
  return childrenOf(await bodyOf(ID.cues), ID.cuePoint)
    .filter(point => childrenOf(point, ID.cuePosition).some(isVideo))
    .map(point => (numberIn(point, ID.cueTime) * tickNs) / 1e9);
}
