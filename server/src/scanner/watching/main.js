// Runs in a process of its own, since watching a share can hang.
import fs from 'node:fs/promises';
import path from 'node:path';
import watcher from '@parcel/watcher';

class SourceWatch {
  #innerWatches = new Map();

  constructor(sourceId, root) {
    this.sourceId = sourceId;
    this.root = root;
  }

  async start() {
    await watcher.subscribe(this.root, this.#hear);
    // A file may have come between the scan and the start of the watch.
    this.#tell({ changed: null });
  }

  #hear = (error, events = []) => {
    if (
      error ||
      events.some(event => event.path === this.root && event.type === 'delete')
    ) {
      this.#tell({ isBroken: true });
      return;
    }
    this.#report(events.map(event => event.path));
    if (process.platform === 'linux') {
      // It fails for all that is not a folder, or is gone again.
      events.forEach(event => this.#followInnerFolders(event).catch(() => {}));
    }
  };

  // On Linux the library watches a new folder, but not those already inside it.
  async #followInnerFolders({ type, path: folder }) {
    if (type === 'delete') {
      await this.#dropInnerWatches(folder);
    } else if (type === 'create') {
      const entries = await fs.readdir(folder, { withFileTypes: true });
      for (const { name } of entries.filter(entry => entry.isDirectory())) {
        const inner = path.join(folder, name);
        this.#innerWatches.set(
          inner,
          await watcher.subscribe(inner, this.#hear),
        );
        this.#report([inner]);
      }
    }
  }

  async #dropInnerWatches(folder) {
    for (const [inner, subscription] of this.#innerWatches) {
      if (`${inner}/`.startsWith(`${folder}/`)) {
        this.#innerWatches.delete(inner);
        await subscription.unsubscribe();
      }
    }
  }

  #report(paths) {
    this.#tell({ changed: paths.map(each => path.relative(this.root, each)) });
  }

  #tell(news) {
    process.send({ sourceId: this.sourceId, ...news });
  }
}

process.on('message', async ({ sourceId, folder }) => {
  try {
    // Events name real paths, whichever link led to the folder.
    await new SourceWatch(sourceId, await fs.realpath(folder)).start();
  } catch ({ message }) {
    process.send({ sourceId, failure: message });
  }
});

// An ordinary exit would wait for a thread that a hung share holds.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
