const FROM_INDEX = { metadataOnly: true };
const LENGTH_BYTES = 4;
const IDR_UNIT = 5;
const ROUNDING_SEC = 0.001;

async function withPackets({ read, size }, work) {
  // The library is large, so the server does not load it until a video plays.
  const { CustomSource, EncodedPacketSink, Input, MATROSKA, MP4, QTFF } =
    await import('mediabunny');
  const source = new CustomSource({
    read: (start, end) => read(start, end - start),
    getSize: () => size,
  });
  const input = new Input({ source, formats: [MP4, QTFF, MATROSKA] });
  try {
    const [video] = await input.getVideoTracks();
    return await work(new EncodedPacketSink(video));
  } finally {
    input.dispose();
  }
}

/** The timestamps of an MP4's keyframes. */
export const mp4Keyframes = file =>
  withPackets(file, async packets => {
    const timestamps = [];
    let packet = await packets.getFirstKeyPacket(FROM_INDEX);
    while (packet) {
      timestamps.push(packet.timestamp);
      packet = await packets.getNextKeyPacket(packet, FROM_INDEX);
    }
    return timestamps;
  });

function isIdrFrame({ data }) {
  const frame = Buffer.from(data);
  let at = 0;
  while (at + LENGTH_BYTES < frame.length) {
    if ((frame[at + LENGTH_BYTES] & 0x1f) === IDR_UNIT) {
      return true;
    }
    at += LENGTH_BYTES + frame.readUInt32BE(at);
  }
  return false;
}

/**
 * Whether the H.264 keyframe at a timestamp needs nothing from before it. One
 * in an open GOP does, and some players fail when a segment starts with it.
 */
export const standsAlone = (file, timestamp) =>
  withPackets(file, async packets =>
    isIdrFrame(await packets.getKeyPacket(timestamp + ROUNDING_SEC)),
  );
