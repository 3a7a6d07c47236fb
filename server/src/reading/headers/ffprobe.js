import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inputArgs } from '../../ffmpeg/inputArgs';
import { readProbe } from '../../media/readProbe';
import { UnreadableFile } from '../unreadableFile';

const TIMEOUT_MS = 30_000;
const REPORT = '-v error -of json -show_format -show_streams'.split(' ');

/**
 * For formats that nothing in this process reads: `readProbe`'s result with the
 * file's `tags`, or null where ffprobe can't read it either.
 */
export async function probeWithFfprobe({ ffmpegInput }) {
  try {
    const { stdout } = await promisify(execFile)(
      'ffprobe',
      [...REPORT, ...inputArgs(ffmpegInput)],
      { timeout: TIMEOUT_MS, killSignal: 'SIGKILL', windowsHide: true },
    );
    const report = JSON.parse(stdout);
    return { ...readProbe(report), tags: report.format.tags ?? {} };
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
