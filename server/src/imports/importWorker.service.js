import fs from 'node:fs/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../core/config';
import { remove } from '../core/files';
import { programPath } from '../core/projectPath';
import { Workers } from '../core/workers';
import { importProblem } from './importProblem';

// A database of several gigabytes may have to come over the network.
const READING_TIMEOUT_MS = 30 * 60_000;

function explainTimeout(error) {
  throw error.name === 'TimeoutError'
    ? importProblem("The folder's drive or share does not answer.")
    : error;
}

/** Reads other products' folders in a child process, so that a hung share stalls only that. */
@Injectable()
@Dependencies(Config)
export class ImportWorkerService {
  constructor(config) {
    this.config = config;
  }

  findDataFolders(top) {
    return this.#withWorker({}, call => call('findDataFolders', top));
  }

  findInUsualPlaces() {
    return this.#withWorker({}, call => call('findInUsualPlaces'));
  }

  /** The library of an import's server, as worker/cleanLibrary.js gives it. */
  async readLibrary({ id, product, path: folder }, signal) {
    const workFolder = this.config.dataPath('importing', id);
    await fs.mkdir(workFolder, { recursive: true, mode: 0o700 });
    return this.#withWorker({ signal, timeoutMs: READING_TIMEOUT_MS }, call =>
      call('readLibrary', { product, folder, workFolder }),
    ).finally(() => remove(workFolder));
  }

  /** Gives `work` a function that resolves to a picture file's bytes, or to null. */
  readingPictures(signal, work) {
    return this.#withWorker({ signal }, call =>
      work(file => call('readPicture', file)),
    );
  }

  /** A server that was killed has left its copies of databases behind. */
  clearUp() {
    return remove(this.config.dataPath('importing'));
  }

  async #withWorker({ signal, timeoutMs = this.config.sourceTimeoutMs }, work) {
    const script = programPath('importWorker');
    const worker = new Workers(script, { type: 'process', timeoutMs });
    const end = () => worker.end();
    signal?.addEventListener('abort', end);
    try {
      return await work((method, ...args) => {
        signal?.throwIfAborted();
        return worker.run(method, ...args).catch(explainTimeout);
      });
    } finally {
      signal?.removeEventListener('abort', end);
      end();
    }
  }
}
