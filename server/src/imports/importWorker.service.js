import fs from 'node:fs/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import mapValues from 'lodash/mapValues';
import { TerminateError } from 'workerpool';
import { Config } from '../core/config';
import { DatabaseAwayError } from '../core/failures';
import { remove } from '../core/files';
import { programPath } from '../core/projectPath';
import { Workers } from '../core/workers';
import { importProblem, READER_STOPPED } from './importProblem';

// A database of several gigabytes may have to come over the network.
const READING_TIMEOUT_MS = 30 * 60_000;
// A catalogue is loaded with whatever time a small, busy computer has to spare.
const LOADING_TIMEOUT_MS = 6 * 60 * 60_000;
// A child that holds a library has to outlast the first scan of the slowest share.
const IDLE_MS = 7 * 24 * 60 * 60_000;

function explain(error) {
  if (error instanceof TerminateError) {
    throw importProblem(READER_STOPPED);
  }
  throw error.name === 'TimeoutError'
    ? importProblem("The folder's drive or share does not answer.")
    : error;
}

/** The server's side of worker/heldLibrary.js. */
const heldLibrary = call => ({
  addOurItems: items => call('addOurItems', items),
  match: () => call('matchLibrary'),
  /** Each list of the plan has a `length`, and a `slice` that resolves to its rows. */
  plan: async choices =>
    mapValues(await call('planLibrary', choices), (length, name) => ({
      length,
      slice: (start, end) => call('sliceOfPlan', name, start, end),
    })),
});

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

  /** Reads the library of an import's server, and holds it while `work(library)` lasts. */
  async holdingLibrary({ id, product, path: folder, state, signal }, work) {
    const isPreview = state === 'reading';
    const workFolder = this.config.dataPath('importing', id);
    await fs.mkdir(workFolder, { recursive: true, mode: 0o700 });
    const options = { signal, timeoutMs: READING_TIMEOUT_MS, idleMs: IDLE_MS };
    return this.#withWorker(options, async call => {
      try {
        await call('holdLibrary', { product, folder, workFolder, isPreview });
      } finally {
        await remove(workFolder);
      }
      return work(heldLibrary(call));
    });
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
      signal,
      ...options,
    });
    const end = () => worker.end();
    signal?.addEventListener('abort', end);
    try {
      return await work((method, ...args) => {
        signal?.throwIfAborted();
        return worker.run(method, ...args).catch(explain);
      });
    } finally {
      signal?.removeEventListener('abort', end);
      end();
    }
  }
}
