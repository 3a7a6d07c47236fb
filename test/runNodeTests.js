// Runs node:test on the given files, and on every *.test.js in the given
// folders. Node 20 takes no patterns, and would run support files as tests.
const os = require('node:os');
const { run } = require('node:test');
const { spec: SpecReporter } = require('node:test/reporters');
const { globSync } = require('tinyglobby');
const { compileScripts } = require('../dev/compileScripts');
const { withSourcePlaces } = require('./withSourcePlaces');

const FILE_DEADLINE_MS = 10 * 60_000;

// A file spends part of its time waiting, so it takes more files than cores to keep
// them busy. A server holds up to 11 connections, and PostgreSQL allows 100.
const FILES_AT_ONCE = Math.min(6, Math.ceil(1.5 * os.availableParallelism()));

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

async function runTests(files, signal) {
  const { NODE_OPTIONS = '' } = process.env;
  const preload = JSON.stringify(require.resolve('./evenPriorities'));
  process.env.NODE_OPTIONS = `${NODE_OPTIONS} --require ${preload}`;

  const results = run({
    files,
    signal,
    concurrency: FILES_AT_ONCE,
    timeout: FILE_DEADLINE_MS,
  });
  results.on('test:fail', () => (process.exitCode = 1));
  for await (const text of results.compose(new SpecReporter())) {
    process.stdout.write(withSourcePlaces(String(text)));
  }
}

async function main(targets) {
  // Ctrl-C or a closed pipe stops the tests, and this process clears up after them.
  const interruption = new AbortController();
  const interrupt = () => interruption.abort();
  process.on('SIGINT', interrupt).on('SIGTERM', interrupt);
  process.stdout.on('error', interrupt);

  const [testRun, ...files] = await compileScripts([
    require.resolve('../server/test/support/testRun'),
    ...findTests(targets),
  ]);
  const { withTestRun } = require(testRun);
  await withTestRun(() => runTests(files, interruption.signal));
}

main(process.argv.slice(2));
