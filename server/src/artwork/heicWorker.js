// Decoding takes a second or two of solid work, so it has a thread of its own.
import decode from 'heic-decode';
import workerpool from 'workerpool';

workerpool.worker({
  async decode(buffer) {
    const { width, height, data } = await decode({ buffer });
    return new workerpool.Transfer({ width, height, data }, [data.buffer]);
  },
});
