import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inputArgs } from '../../ffmpeg/inputArgs';
import { readProbe } from '../../media/readProbe';
import { UnreadableFile } from '../unreadableFile';

const TIMEOUT_MS = 30_000;
const AS_JSON = ['-v', 'error', '-of', 'json'];
// By default it fetches 5 MB, in search of tracks that a scan has no use for.
const SHORT_LOOK = ['-probesize', '1000000'];
// ffprobe asks for the whole rest of a file, and the system's buffers would fetch
// megabytes ahead of it. So the gateway sends a piece, and ffprobe asks again.
const PIECE_BYTES = 256 * 1024;
const ASK_AGAIN = ['-reconnect', '1', '-reconnect_delay_max', '0'];
const HEADERS = ['-show_format', '-show_streams'];

const sparingInputArgs = address => [
  ...SHORT_LOOK,
  ...ASK_AGAIN,
  ...inputArgs(`${address}&pieceBytes=${PIECE_BYTES}`),
];

/** ffprobe's report on an open file, or null where it can't read it. */
export async function runFfprobe(
  { ffmpegInput, isRemote },
  sections = HEADERS,
) {
  const input = isRemote
    ? sparingInputArgs(ffmpegInput)
    : inputArgs(ffmpegInput);
  try {
    const { stdout } = await promisify(execFile)(
      'ffprobe',
      [...AS_JSON, ...sections, ...input],
      { timeout: TIMEOUT_MS, killSignal: 'SIGKILL', windowsHide: true },
    );
    return JSON.parse(stdout);
  } catch (error) {
    if (error.killed) {
      throw new UnreadableFile('Reading it took too long.');
    }
    if (typeof error.code === 'string') {
      throw new UnreadableFile(`ffprobe could not be run (${error.code}).`);
    }
    return null;
  }
}

/**
 * For formats that nothing in this process reads: `readProbe`'s result with the
 * file's `tags`, or null where ffprobe can't read it either.
 */
export async function probeWithFfprobe(file) {
  const report = await runFfprobe(file);
  return report && { ...readProbe(report), tags: report.format.tags ?? {} };
}
