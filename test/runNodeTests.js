// Runs node:test on the given files, and on every *.test.js in the given
// folders. Node 20 takes no patterns, and would run support files as tests.
const { spawnSync } = require('node:child_process');
const os = require('node:os');
const { globSync } = require('tinyglobby');
const { compileScripts } = require('../dev/compileScripts');

const FILE_DEADLINE_MS = 10 * 60_000;

const patterns = process.argv
  .slice(2)
  .map(target => (target.endsWith('.js') ? target : `${target}/**/*.test.js`));

const files = globSync(patterns).sort();
if (files.length === 0) {
  throw new Error(`No tests match ${patterns.join(' ')}`);
}

// Each file starts a server, and many start ffmpeg or a browser as well.
const filesAtOnce = Math.min(4, Math.ceil(os.availableParallelism() / 2));

compileScripts(files).then(compiled => {
  const { status } = spawnSync(
    process.execPath,
    [
      '--enable-source-maps',
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${filesAtOnce}`,
      `--test-timeout=${FILE_DEADLINE_MS}`,
      ...compiled,
    ],
    { stdio: 'inherit' },
  );
  process.exit(status ?? 1);
});
