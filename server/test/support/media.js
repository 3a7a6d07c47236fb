import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { madeOnce } from './madeOnce';

const run = promisify(execFile);

const runFfmpeg = (args, file) =>
  run('ffmpeg', ['-v', 'error', '-y', ...args, `file:${file}`]);

const isFileOrAddress = arg => path.isAbsolute(arg) || arg.includes('://');

/**
 * Runs ffmpeg to make `file`, or copies what the same options have made before.
 * A string of options is split at its spaces.
 */
export async function makeMedia(file, ...options) {
  const args = options.flatMap(option =>
    Array.isArray(option) ? option : option.split(/\s+/).filter(Boolean),
  );
  await fs.mkdir(path.dirname(file), { recursive: true });
  // What a file or an address holds may differ from one call to the next.
  if (args.map(String).some(isFileOrAddress)) {
    await runFfmpeg(args, file);
    return file;
  }
  const name = `media${path.extname(file)}`;
  const folder = await madeOnce([name, args], into =>
    runFfmpeg(args, path.join(into, name)),
  );
  await fs.copyFile(path.join(folder, name), file);
  return file;
}

/** A small H.264 and AAC video with a keyframe every second. */
export const makeClip = (file, { durationSec = 4 } = {}) =>
  makeMedia(
    file,
    `-f lavfi -i testsrc2=s=320x180:r=10:d=${durationSec}`,
    `-f lavfi -i sine=d=${durationSec}`,
    '-c:v libx264 -preset ultrafast -g 10 -pix_fmt yuv420p -c:a aac',
  );

/** A short tone with these tags, in the format that its name says. */
export const makeTrack = (file, tags = {}, { durationSec = 1 } = {}) =>
  makeMedia(
    file,
    `-f lavfi -i sine=d=${durationSec}`,
    Object.entries(tags).flatMap(([name, value]) => [
      '-metadata',
      `${name}=${value}`,
    ]),
  );

/** What ffprobe says of a file or an address: `{ format, streams }`. */
export async function inspect(input, extraArgs = []) {
  const args = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams'];
  const { stdout } = await run('ffprobe', [...args, ...extraArgs, input], {
    maxBuffer: 64 * 1024 * 1024,
  });
  return JSON.parse(stdout);
}

/** Writes a file, and the folders above it. */
export async function writeFile(file, content) {
  await fs.mkdir(path.dirname(file), { recursive: true });
  await fs.writeFile(file, content);
  return file;
}
