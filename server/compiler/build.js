const { spawnSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT = path.resolve(__dirname, '../..');
const BUILD_DIR = path.join(PROJECT, 'server/build');
const RECORD_FILE = path.join(BUILD_DIR, 'record.json');

// File dates would not do, since copying the project changes them.
function digestOf(sources) {
  const hash = createHash('sha256');
  for (const source of sources) {
    hash.update(fs.readFileSync(path.join(PROJECT, source)));
  }
  return hash.digest('hex');
}

/** Notes which files the build was made from, and what was in them. */
function recordBuild(files) {
  const sources = files
    .map(file => path.relative(PROJECT, file))
    // package-lock.json stands for the libraries.
    .filter(file => !file.includes('node_modules'));
  const record = { digest: digestOf(sources), sources };
  fs.writeFileSync(RECORD_FILE, JSON.stringify(record));
}

function isUpToDate() {
  try {
    const { digest, sources } = JSON.parse(fs.readFileSync(RECORD_FILE));
    return digestOf(sources) === digest;
  } catch {
    // There is no whole build yet, or one of its sources is gone.
    return false;
  }
}

/** Compiles the server if its source has changed, so that old code never runs. */
function updateBuild() {
  if (isUpToDate()) {
    return;
  }
  // In a process of its own, the compiler takes none of the server's memory.
  const compiler = require.resolve('./compileServer');
  const { status } = spawnSync(process.execPath, [compiler], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    console.error(
      `Can't compile the server. Run "npm ci" in ${PROJECT}, from an account that can write there.`,
    );
    process.exit(1);
  }
}

module.exports = { BUILD_DIR, recordBuild, updateBuild };
