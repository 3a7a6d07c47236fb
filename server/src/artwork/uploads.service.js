import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { Config } from '../core/config';
import { shortHash } from '../core/shortHash';
import { writeWhole } from '../core/writeWhole';

/** The owner's pictures. Unlike the cache, they can't be made again. */
@Injectable()
@Dependencies(Config)
export class UploadsService {
  constructor(config) {
    this.config = config;
  }

  /** Each is one item's alone, so removing it never touches another's. */
  async add(bytes) {
    const picture = { from: 'upload', revision: shortHash(randomUUID()) };
    await writeWhole(this.#fileOf(picture), bytes, { flush: true });
    return picture;
  }

  read(picture) {
    return fs.readFile(this.#fileOf(picture)).catch(() => {
      throw new NotFoundException(
        "That picture is no longer in the server's data folder.",
      );
    });
  }

  remove(picture) {
    return fs.rm(this.#fileOf(picture), { force: true });
  }

  #fileOf({ revision }) {
    return this.config.dataPath('chosen-artwork', revision);
  }
}
