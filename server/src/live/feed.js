import { pipeline } from 'node:stream/promises';

/** Pipes `source` into ffmpeg. A failure shows in the run's `finished`, not here. */
export function feed(source, { child }) {
  pipeline(source, child.stdin).catch(() => {});
}
