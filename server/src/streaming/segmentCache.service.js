import crypto from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Config } from '../core/config';
import { remove } from '../core/files';

// Windows refuses to remove a file while a reader or a virus scanner has it.
const tryToRemove = target => remove(target).catch(() => {});

const keyOf = (streamKey, index) => `${streamKey}/${index}`;

/** Finished segments on disk. When it is full, the least recently used are removed. */
@Injectable()
@Dependencies(Config)
export class SegmentCacheService {
  #entries;

  constructor(config) {
    this.folder = config.dataPath('segments');
    this.#entries = new LRUCache({
      maxSize: config.segmentCacheBytes,
      dispose: entry => tryToRemove(entry.file),
    });
  }

  /** Clears what a server that was killed left behind. */
  onModuleInit() {
    return tryToRemove(this.folder);
  }

  onApplicationShutdown() {
    return tryToRemove(this.folder);
  }

  has(streamKey, index) {
    return this.#entries.has(keyOf(streamKey, index));
  }

  /** The segment's bytes, or null. */
  async read(streamKey, index) {
    const key = keyOf(streamKey, index);
    const entry = this.#entries.get(key);
    try {
      return entry ? await fs.readFile(entry.file) : null;
    } catch {
      this.#entries.delete(key);
      return null;
    }
  }

  async write(streamKey, index, data) {
    const file = path.join(this.folder, crypto.randomUUID());
    try {
      await fs.mkdir(this.folder, { recursive: true });
      await fs.writeFile(file, data);
    } catch (error) {
      await tryToRemove(file);
      throw error;
    }
    const size = Math.min(data.length, this.#entries.maxSize);
    this.#entries.set(keyOf(streamKey, index), { streamKey, file }, { size });
  }

  drop(streamKey) {
    for (const [key, entry] of [...this.#entries]) {
      if (entry.streamKey === streamKey) {
        this.#entries.delete(key);
      }
    }
  }
}
