import fs from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import sortBy from 'lodash/sortBy';
import pLimit from 'p-limit';
import { Config } from '../core/config';
import { Log } from '../core/log';
import { writeWhole } from '../core/writeWhole';

// Revisions are hashes, so their first two digits spread them evenly.
const SHARDS = 256;
const FULLNESS_AFTER_PRUNING = 0.9;

/**
 * Pictures that have been made, on disk by revision and width. Each folder keeps
 * to its own share of the limit by dropping what was used longest ago, so no list
 * of the whole cache is ever built or held.
 */
@Injectable()
@Dependencies(Config, Log)
export class ArtworkCacheService {
  #bytesByShard = new Map();
  #inTurn = pLimit(1);

  constructor(config, log) {
    this.folder = config.dataPath('artwork');
    this.shardLimitBytes = config.artworkCacheBytes / SHARDS;
    this.log = log;
  }

  /** The picture's bytes, or null. */
  async get(revision, width) {
    const file = this.#fileOf(revision, width);
    const bytes = await fs.readFile(file).catch(() => null);
    if (!bytes?.length) {
      return null;
    }
    const now = new Date();
    await fs.utimes(file, now, now).catch(() => {});
    return bytes;
  }

  /** A picture that can't be kept, as on a full disk, can still be shown. */
  async put(revision, width, bytes) {
    const file = this.#fileOf(revision, width);
    try {
      await writeWhole(file, bytes);
      await this.#inTurn(() => this.#count(path.dirname(file), bytes.length));
    } catch (err) {
      this.log.warn({ err }, 'Could not keep a picture');
    }
  }

  #fileOf(revision, width) {
    return path.join(this.folder, revision.slice(0, 2), `${revision}-${width}`);
  }

  async #count(shard, addedBytes) {
    const bytes = (this.#bytesByShard.get(shard) ?? Infinity) + addedBytes;
    this.#bytesByShard.set(
      shard,
      bytes <= this.shardLimitBytes ? bytes : await this.#prune(shard),
    );
  }

  /** Resolves to the bytes that remain. */
  async #prune(shard) {
    const entries = [];
    for (const name of await fs.readdir(shard)) {
      const file = path.join(shard, name);
      const { size = 0, mtimeMs = Infinity } = await fs
        .stat(file)
        .catch(() => ({}));
      entries.push({ file, size, mtimeMs });
    }
    let bytes = entries.reduce((sum, { size }) => sum + size, 0);
    for (const { file, size } of sortBy(entries, 'mtimeMs')) {
      if (bytes <= this.shardLimitBytes * FULLNESS_AFTER_PRUNING) {
        break;
      }
      await fs.rm(file, { force: true });
      bytes -= size;
    }
    return bytes;
  }
}
