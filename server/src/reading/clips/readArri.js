const HEAD_BYTES = 4096;

/** The little that open decoders read in the header of an .ari frame. */
export async function readArri({ read }) {
  const head = await read(0, HEAD_BYTES);
  if (head.length < HEAD_BYTES || head.toString('latin1', 0, 4) !== 'ARRI') {
    return {};
  }
  return {
    make: 'ARRI',
    model: head.toString('latin1', 668, 732).split('\0')[0],
    width: head.readUInt32LE(20),
    height: head.readUInt32LE(24),
  };
}
