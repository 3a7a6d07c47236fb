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
const MAX_HEADER_BYTES = 12;
const MAX_LEADING_ELEMENTS = 32;

const toNumber = bytes => bytes.reduce((value, byte) => value * 256 + byte, 0);

/** An id or a size is one byte longer for each zero bit that it starts with. */
const lengthFrom = firstByte => Math.clz32(firstByte) - 23;

function readHeader(bytes) {
  const idLength = lengthFrom(bytes[0]);
  const sizeLength = lengthFrom(bytes[idLength]);
  const length = idLength + sizeLength;
  const [first, ...others] = bytes.subarray(idLength, length);
  return {
    id: toNumber(bytes.subarray(0, idLength)),
    size: toNumber([first & (0xff >> sizeLength), ...others]),
    length,
  };
}

function childrenOf(body, wantedId) {
  const children = [];
  for (let at = 0; at < body.length; ) {
    const { id, size, length } = readHeader(body.subarray(at));
    if (id === wantedId) {
      children.push(body.subarray(at + length, at + length + size));
    }
    at += length + size;
  }
  return children;
}

const numberIn = (body, id) => childrenOf(body, id).map(toNumber)[0];

async function elementAt(read, position) {
  const header = readHeader(await read(position, position + MAX_HEADER_BYTES));
  const start = position + header.length;
  return { id: header.id, start, end: start + header.size };
}

/** Where the top-level elements are: before the media, or in the seek head. */
async function findElements(read) {
  const segment = await elementAt(read, (await elementAt(read, 0)).end);
  const positions = new Map();
  const followSeekHead = async position => {
    const { start, end } = await elementAt(read, position);
    for (const seek of childrenOf(await read(start, end), ID.seek)) {
      const target = segment.start + numberIn(seek, ID.seekPosition);
      positions.set(numberIn(seek, ID.seekId), target);
    }
  };

  let position = segment.start;
  for (let count = 0; count < MAX_LEADING_ELEMENTS; count++) {
    const { id, end } = await elementAt(read, position);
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

/** The timestamps of the video's indexed keyframes, by `read(start, end)`. */
export async function matroskaKeyframes({ read }) {
  const positions = await findElements(read);
  if (!positions.has(ID.cues)) {
    return [];
  }
  const bodyOf = async id => {
    const { start, end } = await elementAt(read, positions.get(id));
    return read(start, end);
  };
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
