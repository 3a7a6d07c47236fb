import { CustomSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';

const FROM_INDEX = { metadataOnly: true };

/** The timestamps of the video's keyframes, by `read(start, end)`. */
export async function mp4Keyframes(read, size) {
  const source = new CustomSource({ read, getSize: () => size });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const [video] = await input.getVideoTracks();
    const packets = new EncodedPacketSink(video);
    const timestamps = [];
    let packet = await packets.getFirstKeyPacket(FROM_INDEX);
    while (packet) {
      timestamps.push(packet.timestamp);
      packet = await packets.getNextKeyPacket(packet, FROM_INDEX);
    }
    return timestamps;
  } finally {
    input.dispose();
  }
}
