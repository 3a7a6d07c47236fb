import fs from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, HttpException, Injectable } from '@nestjs/common';
import { exists } from '../core/files';
import { DerivedFilesService } from '../derived/derivedFiles.service';
import { FolderLocation } from '../locations/folderLocation';
import { LocationsService } from '../locations/locations.service';
import { SourceLocation } from '../locations/sourceLocation';
import { DeveloperService } from './developing/developer.service';
import { inPlaceOf } from './proxyFiles';

const LOCATION_ID = 'proxies';
const UNEXPLAINED =
  "The server couldn't write this clip's proxy. Check that its disk has room.";

const nameOf = partNo => `proxy-${partNo}.mp4`;

// A proxy and the previews made from it must share one folder of derived files.
const asProxied = version => ({
  ...version,
  files: version.files.map(file => inPlaceOf(file)),
});

/** The viewing proxies that the server develops, one for each of a clip's files. */
@Injectable()
@Dependencies(DeveloperService, DerivedFilesService, LocationsService)
export class ProxiesService {
  #progressByItemId = new Map();
  #waits = new Set();
  #awaitedByItemId = new Map();

  constructor(developer, derived, locations) {
    this.developer = developer;
    this.derived = derived;
    this.locations = locations;
  }

  onModuleInit() {
    const folder = new FolderLocation({ path: this.derived.root });
    const { timeoutMs } = this.locations;
    this.locations.add(
      LOCATION_ID,
      new SourceLocation(folder, {
        name: 'Proxies',
        timeoutMs,
        onTrouble() {},
      }),
    );
  }

  async isMade({ version }) {
    const paths = version.files.map((_, partNo) =>
      this.derived.pathOf(asProxied(version), nameOf(partNo)),
    );
    return (await Promise.all(paths.map(exists))).every(Boolean);
  }

  /** `{ state, fraction, reason? }` of an unmade proxy: 'waiting', 'developing' or 'failed'. */
  progressOf(itemId) {
    return (
      this.#progressByItemId.get(itemId) ?? { state: 'waiting', fraction: 0 }
    );
  }

  get isDeveloping() {
    return [...this.#progressByItemId.values()].some(
      ({ state }) => state === 'developing',
    );
  }

  /** Runs `wait()`. Meanwhile the clip is developed at full priority, for its viewer. */
  async whileAwaited(itemId, wait) {
    const entry = { itemId };
    this.#waits.add(entry);
    this.#awaitedByItemId.get(itemId)?.abort();
    try {
      return await wait();
    } finally {
      this.#waits.delete(entry);
    }
  }

  /** Resolves to the files of a clip's proxy, developing those that are not there. */
  async make(clip, signal) {
    const proxied = asProxied(clip.version);
    const files = [];
    for (const [partNo, file] of proxied.files.entries()) {
      const made = await this.derived.get(proxied, nameOf(partNo), {
        signal,
        make: (target, stop) => this.#develop(clip, partNo, target, stop),
      });
      files.push({
        ...file,
        sourceId: LOCATION_ID,
        path: path.relative(this.derived.root, made),
        size: (await fs.stat(made)).size,
        isHosted: false,
        isOnlineOnly: false,
      });
    }
    this.#progressByItemId.delete(clip.id);
    return files;
  }

  async #develop({ id, format, version: { files } }, partNo, target, signal) {
    const note = changes =>
      this.#progressByItemId.set(id, {
        fraction: this.progressOf(id).fraction,
        ...changes,
      });
    const onProgress = share =>
      note({ state: 'developing', fraction: (partNo + share) / files.length });
    note({ state: 'developing' });
    try {
      await this.developer.proxy(format, files[partNo], {
        target,
        signal,
        onProgress,
        awaitedSignal: () => this.#awaitedSignalOf(id),
      });
    } catch (error) {
      const reason =
        error instanceof HttpException ? error.message : UNEXPLAINED;
      note(signal.aborted ? { state: 'waiting' } : { state: 'failed', reason });
      throw error;
    } finally {
      this.#awaitedByItemId.delete(id);
    }
  }

  /** Aborts when a viewer waits for the clip, or at once if one is waiting. */
  #awaitedSignalOf(id) {
    if ([...this.#waits].some(({ itemId }) => itemId === id)) {
      return AbortSignal.abort();
    }
    const awaited = new AbortController();
    this.#awaitedByItemId.set(id, awaited);
    return awaited.signal;
  }
}
