import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { needs, whyAbsent } from '../../server/test/support/programs';
import { scratchFolder } from '../../server/test/support/scratch';

/** An environment whose only program prints this. */
function withProgram(name, output) {
  const PATH = scratchFolder();
  const script = `#!/bin/sh\necho '${output}'\n`;
  fs.writeFileSync(path.join(PATH, name), script, { mode: 0o755 });
  return { PATH };
}

describe('an optional program', { skip: process.platform === 'win32' }, () => {
  for (const [name, output, reason] of [
    ['rclone', 'rclone v1.60.1-DEV', /1\.65 or later, and found 1\.60\.1/],
    ['yt-dlp', '2023.03.04', /2025\.11\.12 or later, and found 2023\.03\.04/],
    ['yt-dlp', '', /states no version/],
  ]) {
    it(`is skipped where ${name} prints "${output}"`, () => {
      assert.match(needs(name, withProgram(name, output)).skip, reason);
    });
  }

  for (const version of ['1.65.0', '1.100.2', '2.0.0']) {
    it(`is used where rclone is ${version}`, () => {
      const env = withProgram('rclone', `rclone v${version}`);
      assert.equal(needs('rclone', env).skip, false);
    });
  }

  it('is named where it is not on the PATH', () => {
    const env = { PATH: scratchFolder() };
    assert.match(whyAbsent('LibRaw', env), /no dcraw_emu on the PATH/);
  });
});
