import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Splits fixed options at their spaces. Paths and titles never go through it. */
export const options = text => text.trim().split(/\s+/);

export const tagOptions = tags =>
  Object.entries(tags).map(([name, value]) => [
    '-metadata',
    `${name}=${value}`,
  ]);

/** Runs ffmpeg inside `workDir`. Arguments may be nested in arrays. */
export async function ffmpeg(workDir, ...args) {
  const all = [options('-nostdin -v error -y -filter_threads 1'), args]
    .flat(Infinity)
    .map(String);
  await promisify(execFile)('ffmpeg', all, { cwd: workDir });
}
