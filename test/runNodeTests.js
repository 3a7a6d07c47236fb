// Runs node:test on the given files, and on every *.test.js in the given
// folders. Node 20 takes no patterns, and would run support files as tests.
const os = require('node:os');
const { run } = require('node:test');
const { spec: SpecReporter } = require('node:test/reporters');
const partition = require('lodash/partition');
const { globSync } = require('tinyglobby');
const { compileScripts } = require('../dev/compileScripts');
const { withSourcePlaces } = require('./withSourcePlaces');

// This ends a file that hangs. The longest one walks through every route, which takes
// about a quarter of an hour on slow cores that it shares with Jest and other files.
const FILE_DEADLINE_MS = 40 * 60_000;

// A file spends part of its time waiting, so it takes more files than cores to keep
// them busy. A server holds up to 11 connections, and PostgreSQL allows 100.
const FILES_AT_ONCE = Math.min(6, Math.ceil(1.5 * os.availableParallelism()));

// These start first, so that a run does not end with one long file and idle cores.
const FOLDERS_WITH_LONG_FILES = [
  'server/test/access/',
  'server/test/faults/',
  'server/test/locations/',
  'server/test/scanner/',
  'server/test/streaming/',
  'server/test/studio/',
  'test/dev/',
  'test/e2e/',
];

const mayBeLong = file =>
  FOLDERS_WITH_LONG_FILES.some(folder => file.startsWith(folder));

function findTests(targets) {
  const patterns = targets.map(target =>
    target.endsWith('.js') ? target : `${target}/**/*.test.js`,
  );
  const files = globSync(patterns).sort();
  if (files.length === 0) {
    throw new Error(`No tests match ${patterns.join(' ')}`);
  }
  return partition(files, mayBeLong).flat();
}

/** Every process that the tests start inherits this one's environment. */
function prepareEnvironment() {
  const { NODE_OPTIONS = '' } = process.env;
  const preload = JSON.stringify(require.resolve('./evenPriorities'));
  process.env.NODE_OPTIONS = `${NODE_OPTIONS} --require ${preload}`;
  // Tests stay on loopback, and reading certificates triples Node's start-up time.
  delete process.env.NODE_EXTRA_CA_CERTS;
}

async function runTests(files, signal) {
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
  prepareEnvironment();
  const { withTestRun } = require(testRun);
  await withTestRun(() => runTests(files, interruption.signal));
}

main(process.argv.slice(2));
