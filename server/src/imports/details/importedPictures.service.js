import fs from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { OriginalsService } from '../../artwork/originals.service';
import { Config } from '../../core/config';
import { exists, remove } from '../../core/files';
import { writeWhole } from '../../core/writeWhole';
import {
  BadPictureException,
  ImagesService,
} from '../../images/images.service';
import { FileMissingError } from '../../locations/sourceLocation';

export const PICTURE_ORIGIN = 'import';
export const IMPORTED_PICTURES_FOLDER = 'imported-artwork';

/** The copies of other servers' pictures. Once their folders are gone, none can be made again. */
@Injectable()
@Dependencies(Config, ImagesService, OriginalsService)
export class ImportedPicturesService {
  constructor(config, images, originals) {
    this.folder = config.dataPath(IMPORTED_PICTURES_FOLDER);
    this.images = images;
    this.originals = originals;
  }

  onModuleInit() {
    this.originals.addOrigin(PICTURE_ORIGIN, async (item, picture, options) =>
      this.images.open(await this.#read(picture.revision), options),
    );
  }

  async listRevisions() {
    return (await exists(this.folder)) ? fs.readdir(this.folder) : [];
  }

  /**
   * Copies `{ file, revision }` at up to `width` pixels, unless it is here already.
   * Resolves to whether it is here now, which a file that is no picture never is.
   */
  async copy({ file, revision, width }, readFile) {
    if (await exists(this.#fileOf(revision))) {
      return true;
    }
    const original = await readFile(file);
    const bytes = original && (await this.#shrink(original, width));
    if (bytes) {
      await writeWhole(this.#fileOf(revision), bytes, { flush: true });
    }
    return Boolean(bytes);
  }

  async keepOnly(revisions) {
    const kept = new Set(revisions);
    for (const revision of await this.listRevisions()) {
      if (!kept.has(revision)) {
        await remove(this.#fileOf(revision));
      }
    }
  }

  async #shrink(bytes, width) {
    try {
      const image = await this.images.open(bytes, { width });
      return await this.images.encode(image, width);
    } catch (error) {
      if (error instanceof BadPictureException) {
        return null;
      }
      throw error;
    }
  }

  #read(revision) {
    return fs.readFile(this.#fileOf(revision)).catch(() => {
      throw new FileMissingError(revision);
    });
  }

  #fileOf(revision) {
    return path.join(this.folder, revision);
  }
}
