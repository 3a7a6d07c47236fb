// Runs node:test on the given files, and on every *.test.js in the given
// folders. Node 20 takes no patterns, and would run support files as tests.
const os = require('node:os');
const { pipeline } = require('node:stream/promises');
const { run } = require('node:test');
const { spec: SpecReporter } = require('node:test/reporters');
const { globSync } = require('tinyglobby');
const { compileScripts } = require('../dev/compileScripts');

const FILE_DEADLINE_MS = 10 * 60_000;

// Each file starts a server, and many start ffmpeg or a browser as well.
const FILES_AT_ONCE = Math.min(4, Math.ceil(os.availableParallelism() / 2));

function findTests(targets) {
  const patterns = targets.map(target =>
    target.endsWith('.js') ? target : `${target}/**/*.test.js`,
  );
  const files = globSync(patterns).sort();
  if (files.length === 0) {
    throw new Error(`No tests match ${patterns.join(' ')}`);
  }
  return files;
}

function runTests(files, signal) {
  // Each test file's process gets the options of this one.
  process.execArgv.push('--enable-source-maps');
  const results = run({
    files,
    signal,
    concurrency: FILES_AT_ONCE,
    timeout: FILE_DEADLINE_MS,
  });
  results.on('test:fail', () => (process.exitCode = 1));
  return pipeline(results, new SpecReporter(), process.stdout, { end: false });
}

async function main(targets) {
  // Ctrl-C stops the tests, and leaves this process to clear up after them.
  const interruption = new AbortController();
  process.on('SIGINT', () => interruption.abort());
  process.on('SIGTERM', () => interruption.abort());

  const [testRun, ...files] = await compileScripts([
    require.resolve('../server/test/support/testRun'),
    ...findTests(targets),
  ]);
  const { withTestRun } = require(testRun);
  await withTestRun(() => runTests(files, interruption.signal));
}

main(process.argv.slice(2));
