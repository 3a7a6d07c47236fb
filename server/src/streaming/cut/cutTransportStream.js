export const PACKET_BYTES = 188;
const TICKS_PER_SEC = 90_000;
const WRAP_SEC = 2 ** 33 / TICKS_PER_SEC;

// The ids under which ffmpeg writes its two tables, and the first track.
const TABLE_IDS = [0x0000, 0x1000];
const FIRST_TRACK_ID = 0x100;

// Audio that is this many segments behind the video has ended.
const MAX_AUDIO_LAG = 2;

const idOf = packet => packet.readUInt16BE(1) & 0x1fff;
const beginsFrame = packet => (packet[1] & 0x40) !== 0;
const adaptationBytes = packet => (packet[3] & 0x20 ? packet[4] + 1 : 0);
const isKeyframe = packet => adaptationBytes(packet) > 1 && packet[5] & 0x40;

/** A frame's timestamp, which wraps each 26.5 h, as the time near `nearSec`. */
function timestampOf(packet, nearSec) {
  const at = 4 + adaptationBytes(packet) + 9;
  const ticks =
    ((packet[at] >> 1) & 7) * 2 ** 30 +
    (packet.readUInt16BE(at + 1) >> 1) * 2 ** 15 +
    (packet.readUInt16BE(at + 3) >> 1);
  const timeSec = ticks / TICKS_PER_SEC;
  return timeSec + WRAP_SEC * Math.round((nearSec - timeSec) / WRAP_SEC);
}

/** Sorts packets into segments by the time of the frame that each is part of. */
class PacketSorter {
  #tables = new Map();
  #segments = new Map();

  constructor({ kinds, startSec, segmentAt }) {
    this.tracks = kinds.map(kind => ({ kind, index: -1 }));
    this.latestSec = startSec;
    this.segmentAt = segmentAt;
  }

  add(packet) {
    const id = idOf(packet);
    const track = this.tracks[id - FIRST_TRACK_ID];
    if (TABLE_IDS.includes(id)) {
      this.#tables.set(id, packet);
    } else if (track) {
      this.#follow(track, packet);
      const segment = this.#segment(track.index);
      segment.packets.push(packet);
      segment.hasMainTrack ||= track === this.tracks[0];
    }
  }

  /** Hands over the segments that every track has left behind. */
  takeFinished() {
    const [main, audio = main] = this.tracks;
    const audioIndex = Math.max(audio.index, main.index - MAX_AUDIO_LAG);
    return this.takeBefore(Math.min(main.index, audioIndex));
  }

  *takeBefore(endIndex) {
    const indexes = [...this.#segments.keys()].filter(key => key < endIndex);
    for (const index of indexes.sort((a, b) => a - b)) {
      const { packets, hasMainTrack } = this.#segments.get(index);
      this.#segments.delete(index);
      if (hasMainTrack) {
        const data = Buffer.concat([...this.#tablesFor(index), ...packets]);
        yield { index, data, isClosed: index < this.tracks[0].index };
      }
    }
  }

  #follow(track, packet) {
    if (beginsFrame(packet) && (track.kind === 'audio' || isKeyframe(packet))) {
      this.latestSec = timestampOf(packet, this.latestSec);
      const index = this.segmentAt(track.kind, this.latestSec);
      track.index = Math.max(track.index, index);
    }
  }

  #segment(index) {
    if (!this.#segments.has(index)) {
      this.#segments.set(index, { packets: [], hasMainTrack: false });
    }
    return this.#segments.get(index);
  }

  /** Each segment opens with the tables, numbered in step with the segments. */
  #tablesFor(index) {
    return [...this.#tables.values()].map(packet => {
      const table = Buffer.from(packet);
      table[3] = (table[3] & 0xf0) | (index & 0x0f);
      return table;
    });
  }
}

/** MPEG-TS in chunks that each begin and end with a packet. */
export async function* wholePackets(output) {
  let rest = Buffer.alloc(0);
  for await (const chunk of output) {
    const bytes = Buffer.concat([rest, chunk]);
    const wholeBytes = bytes.length - (bytes.length % PACKET_BYTES);
    rest = bytes.subarray(wholeBytes);
    yield bytes.subarray(0, wholeBytes);
  }
}

/**
 * Cuts ffmpeg's MPEG-TS `output` into `{ index, data, isClosed }`, where a
 * segment that is not closed was ended only by the end of the output. `kinds`
 * lists the tracks, as in ['video', 'audio'], and `segmentAt(kind, timestamp)`
 * says which segment a frame belongs to.
 */
export async function* cutTransportStream(output, options) {
  const sorter = new PacketSorter(options);
  for await (const bytes of wholePackets(output)) {
    for (let at = 0; at < bytes.length; at += PACKET_BYTES) {
      sorter.add(bytes.subarray(at, at + PACKET_BYTES));
    }
    yield* sorter.takeFinished();
  }
  yield* sorter.takeBefore(Infinity);
}
