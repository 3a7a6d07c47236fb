const path = require('node:path');
const { build } = require('rolldown');

// These bring native code, look for files beside their own or, like Lucide, come
// ready bundled, so Node loads them from node_modules.
const UNBUNDLED = [
  '@parcel/watcher',
  'graphile-worker',
  'heic-decode',
  'koffi',
  'lucide',
  'node-pg-migrate',
  'node-sqlite3-wasm',
  'pg',
  'sharp',
  'workerpool',
];

// Nest asks for these only for features that Porchlight does not use.
const NOT_INSTALLED = [
  '@fastify/static',
  /^@nestjs\/(microservices|websockets)/,
  'class-transformer',
  'class-validator',
];

/**
 * Compiles `programs`, `{ name: source file }`, into `dir`. Node can't run
 * decorators, and it is slow to load thousands of small files, so each program
 * is joined with its libraries into a few large ones. What an `import()` names
 * gets a file of its own. Resolves to the full paths of all the sources.
 */
async function bundle(programs, dir, { unbundled = [], sourcemap } = {}) {
  const sources = [];
  await build({
    cwd: path.resolve(__dirname, '../..'),
    input: programs,
    platform: 'node',
    external: [...UNBUNDLED, ...NOT_INSTALLED, ...unbundled],
    // The output does not name a source whose constants or exports were inlined.
    plugins: [{ name: 'sources', moduleParsed: ({ id }) => sources.push(id) }],
    transform: { target: 'node20', decorator: { legacy: true } },
    // How evenly the code is shared among the files matters only on the web.
    checks: { ineffectiveChunkOptimization: false },
    output: {
      dir,
      cleanDir: true,
      format: 'cjs',
      strictExecutionOrder: true,
      // A process keeps its code's text in memory, and one letter outside
      // Latin-1 would double a file's size there.
      charset: 'ascii',
      comments: false,
      sourcemap,
      sourcemapExcludeSources: true,
    },
  });
  return sources.filter(path.isAbsolute);
}

module.exports = { bundle };
