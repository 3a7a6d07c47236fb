import fs from 'node:fs/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../core/config';
import { DatabaseAwayError } from '../core/failures';
import { remove } from '../core/files';
import { programPath } from '../core/projectPath';
import { Workers } from '../core/workers';
import { importProblem } from './importProblem';

// A database of several gigabytes may have to come over the network.
const READING_TIMEOUT_MS = 30 * 60_000;
// A catalogue is loaded with whatever time a small, busy computer has to spare.
const LOADING_TIMEOUT_MS = 6 * 60 * 60_000;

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

  findCatalogueFiles(folder, signal) {
    return this.#withWorker({ signal }, call =>
      call('findCatalogueFiles', folder),
    );
  }

  /** The child writes to PostgreSQL itself, so none of the lines pass through the server. */
  loadCatalogue(folder, files, { signal, onProgress }) {
    const { databaseUrl } = this.config;
    const options = {
      program: 'catalogueWorker',
      timeoutMs: LOADING_TIMEOUT_MS,
      onEvent: onProgress,
      signal,
    };
    return this.#withWorker(options, call =>
      call('load', { databaseUrl, folder, files }),
    ).catch(error => {
      throw error.isDatabaseAway ? new DatabaseAwayError(error) : error;
    });
  }

  /** A server that was killed has left its copies of databases behind. */
  clearUp() {
    return remove(this.config.dataPath('importing'));
  }

  async #withWorker({ signal, program = 'importWorker', ...options }, work) {
    const worker = new Workers(programPath(program), {
      type: 'process',
      timeoutMs: this.config.sourceTimeoutMs,
      ...options,
    });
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
