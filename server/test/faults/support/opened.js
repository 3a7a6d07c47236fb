/** Bytes as an open file. */
export const opened = bytes => ({
  size: bytes.length,
  read: async (start, length) => bytes.subarray(start, start + length),
  close() {},
});
