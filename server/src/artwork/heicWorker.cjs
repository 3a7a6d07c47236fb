// Decoding takes a second or two of solid work, so it has a thread of its own.
const decode = require('heic-decode');
const workerpool = require('workerpool');

workerpool.worker({
  async decode(buffer) {
    const { width, height, data } = await decode({ buffer });
    return new workerpool.Transfer({ width, height, data }, [data.buffer]);
  },
});
