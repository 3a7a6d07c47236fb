import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inputArgs } from '../../ffmpeg/inputArgs';
import { readProbe } from '../../ffmpeg/readProbe';
import { UnreadableFile } from '../unreadableFile';

const TIMEOUT_MS = 30_000;
const AS_JSON = ['-v', 'error', '-of', 'json'];
const HEADERS = ['-show_format', '-show_streams'];
// By default it fetches 5 MB, in search of tracks that a scan has no use for.
const AT_HEADER = '100K';
const AT_FIRST_FRAMES = ['500K', '1M', '5M'];
const HEADER_TELLS_ALL = /\.(braw|crm|mov|mp4|mxf)$/i;

/** A recording may start between key frames, and a rate shows only after a few. */
const isUnseenVideo = stream =>
  stream.codec_type === 'video' &&
  (!stream.width || stream.avg_frame_rate === '0/0');

async function reportOn(args) {
  try {
    const { stdout } = await promisify(execFile)(
      'ffprobe',
      [...AS_JSON, ...args],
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

/** ffprobe's report on an open file, or null where it can't read it. */
export async function runFfprobe(
  { path, ffmpegInput, isHosted },
  sections = HEADERS,
) {
  const args = [...sections, ...inputArgs(ffmpegInput)];
  if (!isHosted) {
    return reportOn(args);
  }
  const looks = HEADER_TELLS_ALL.test(path) ? [AT_HEADER] : AT_FIRST_FRAMES;
  let report;
  for (const size of looks) {
    report = await reportOn(['-probesize', size, ...args]);
    if (report && !report.streams?.some(isUnseenVideo)) {
      break;
    }
  }
  return report;
}

/**
 * For formats that nothing in this process reads: `readProbe`'s result with the
 * file's `tags`, or null where ffprobe can't read it either.
 */
export async function probeWithFfprobe(file) {
  const report = await runFfprobe(file);
  return report && { ...readProbe(report), tags: report.format.tags ?? {} };
}
