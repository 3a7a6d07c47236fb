// Runs in a process of its own, since watching a share can hang. It is plain
// CommonJS so that it need not load Babel and stays small.
const fs = require('node:fs/promises');
const path = require('node:path');
const watcher = require('@parcel/watcher');

async function watch({ sourceId, folder }) {
  // Events name real paths, whichever link led to the folder.
  const root = await fs.realpath(folder);
  const stepsTo = event => path.relative(root, event.path).split(path.sep);
  const isHidden = steps =>
    steps.some(name => name.startsWith('.') && name !== '.actors');

  await watcher.subscribe(root, (error, events = []) => {
    const names = events
      .map(stepsTo)
      .filter(steps => !isHidden(steps))
      .map(([topName]) => topName);
    // After an error, or an event on the folder itself, anything may differ.
    if (error || names.includes('')) {
      process.send({ sourceId, isBroken: true });
    } else if (names.length > 0) {
      process.send({ sourceId, within: [...new Set(names)] });
    }
  });
  // A file may have come between the scan and the start of the watch.
  process.send({ sourceId, within: null });
}

process.on('message', request =>
  watch(request).catch(({ message }) =>
    process.send({ sourceId: request.sourceId, failure: message }),
  ),
);
// An ordinary exit would wait for a thread that a hung share holds.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
