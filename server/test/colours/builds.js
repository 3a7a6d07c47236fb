import fs from 'node:fs';
import path from 'node:path';
import { after, before, describe } from 'node:test';
import which from 'which';
import { scratchFolder } from '../support/scratch';

const withoutZscale = ffmpeg => `#!/bin/sh
case "$*" in
  *zscale*) echo "No such filter: 'zscale'" >&2; exit 1 ;;
  *-filters*) "${ffmpeg}" "$@" | grep -v zscale ;;
  *) exec "${ffmpeg}" "$@" ;;
esac
`;

/** Runs a suite on this computer's ffmpeg, and again on the same with no zscale filter. */
export function onEachBuild(name, suite) {
  describe(name, suite);

  describe(`${name}, where ffmpeg lacks zscale`, () => {
    const { PATH } = process.env;
    before(() => {
      const folder = scratchFolder();
      const script = withoutZscale(which.sync('ffmpeg'));
      fs.writeFileSync(path.join(folder, 'ffmpeg'), script, { mode: 0o755 });
      process.env.PATH = folder + path.delimiter + PATH;
    });
    after(() => (process.env.PATH = PATH));
    suite();
  });
}
