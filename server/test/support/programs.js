import { spawnSync } from 'node:child_process';

/** The programs that tests and benchmarks can do without. */
const PROGRAMS = {
  // It has had `serve s3` since 1.65.
  rclone: { command: ['rclone', 'version'], oldest: '1.65' },
  // It has had `--js-runtimes` since 2025.11.12.
  'yt-dlp': { command: ['yt-dlp', '--version'], oldest: '2025.11.12' },
  LibRaw: { command: ['dcraw_emu'] },
  minidlna: { command: ['minidlnad', '-V'] },
};

const compareVersions = new Intl.Collator('en', { numeric: true }).compare;

/** Why a program can't be used, or null. One that is too old counts as absent. */
export function whyAbsent(name, env = process.env) {
  const { command, oldest } = PROGRAMS[name];
  const [program, ...args] = command;
  const { error, stdout } = spawnSync(program, args, { env, encoding: 'utf8' });
  if (error) {
    return `needs ${name}, and found no ${program} on the PATH`;
  }
  const version = /\d+(\.\d+)+/.exec(stdout)?.[0];
  if (!oldest || (version && compareVersions(version, oldest) >= 0)) {
    return null;
  }
  const found = version ?? 'one that states no version';
  return `needs ${name} ${oldest} or later, and found ${found}`;
}

/** Options for a test or suite. `.ci/run` installs the programs, and skips nothing. */
export const needs = (name, env = process.env) => ({
  skip: env.REQUIRE_TEST_PROGRAMS ? false : whyAbsent(name, env) ?? false,
});
