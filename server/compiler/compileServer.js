// Compiles the server into server/build/. `npm ci` runs this.
const { BUILD_DIR, recordBuild } = require('./build');
const { bundle } = require('./bundle');

const PROGRAMS = {
  server: 'server/src/runServer.js',
  restore: 'server/src/backup/runRestore.js',
  confirm: 'server/src/pairing/runConfirm.js',
  scanWorker: 'server/src/scanner/child/main.js',
  folderWatcher: 'server/src/scanner/watching/main.js',
  imageWorker: 'server/src/images/worker/main.js',
  feedWorker: 'server/src/podcasts/feedWorker.js',
  playlistWorker: 'server/src/iptv/playlistWorker.js',
  importWorker: 'server/src/imports/worker/main.js',
  catalogueWorker: 'server/src/imports/catalogue/loading/main.js',
};

bundle(PROGRAMS, BUILD_DIR).then(sources =>
  recordBuild([
    ...sources,
    require.resolve('../../package-lock.json'),
    require.resolve('./bundle'),
    __filename,
  ]),
);
