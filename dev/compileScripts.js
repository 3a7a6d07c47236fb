const fs = require('node:fs');
const path = require('node:path');
const { updateBuild } = require('../server/compiler/build');
const { bundle } = require('../server/compiler/bundle');

const PROJECT = path.resolve(__dirname, '..');
const BUILDS_DIR = path.join(PROJECT, '.dev/builds');

// These look for files beside their own, so Node loads them from node_modules.
const UNBUNDLED = ['@babel/core', /^@vitejs\//, 'playwright-core', 'vite'];

const nameOf = script => path.relative(PROJECT, script).replace(/\.js$/, '');

/**
 * Compiles tests or tools as the server is compiled, into a folder that lasts
 * until this process ends. Resolves to the compiled files, in the same order.
 */
async function compileScripts(scripts) {
  // A server that they start takes its child processes from server/build/.
  updateBuild();

  fs.mkdirSync(BUILDS_DIR, { recursive: true });
  const dir = fs.mkdtempSync(BUILDS_DIR + path.sep);
  process.once('exit', () => fs.rmSync(dir, { recursive: true }));

  const programs = Object.fromEntries(
    scripts.map(script => [nameOf(script), path.resolve(script)]),
  );
  await bundle(programs, dir, { unbundled: UNBUNDLED, sourcemap: true });
  return Object.keys(programs).map(name => path.join(dir, `${name}.js`));
}

module.exports = { compileScripts };
