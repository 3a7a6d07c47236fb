import { pipeline } from 'node:stream/promises';

/** Feeds a run of ffmpeg, whose own ending tells how that went. */
export function feed(source, { child }) {
  pipeline(source, child.stdin).catch(() => {});
}
