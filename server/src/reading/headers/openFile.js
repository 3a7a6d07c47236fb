// Parsers ask for a few bytes at a time, and on a share each read is a round trip.
const WINDOW_BYTES = 32 * 1024;

/** A `read` that fetches whole windows, and keeps the first and the latest. */
export function readInWindows(readBytes, size) {
  let head = null;
  let latest = null;
  const holds = (window, start, end) =>
    window &&
    window.start <= start &&
    end <= window.start + window.bytes.length;

  return async function read(start, length) {
    const end = Math.min(start + length, size);
    if (start >= end) {
      return Buffer.alloc(0);
    }
    let window = holds(head, start, end) ? head : latest;
    if (!holds(window, start, end)) {
      const wanted = Math.min(Math.max(length, WINDOW_BYTES), size - start);
      window = { start, bytes: await readBytes(start, wanted) };
      head = start === 0 ? window : head;
      latest = window;
    }
    return window.bytes.subarray(start - window.start, end - window.start);
  };
}

/**
 * Runs `work({ path, size, read, ffmpegInput, isHosted })` on an open file. Parsers
 * hide a failed read or take it for damage, so it is thrown here whatever they do.
 */
export async function withFile(open, { path, size }, work) {
  const handle = await open(path);
  const { ffmpegInput, isHosted } = handle;
  let failure;
  async function readBytes(start, length) {
    try {
      return await handle.read(start, length);
    } catch (error) {
      failure = error;
      throw error;
    }
  }
  try {
    const read = readInWindows(readBytes, size);
    const result = await work({ path, size, read, ffmpegInput, isHosted });
    if (failure) {
      throw failure;
    }
    return result;
  } catch (error) {
    throw failure ?? error;
  } finally {
    await handle.close();
  }
}
