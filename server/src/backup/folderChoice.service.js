import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {
  ConflictException,
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import sortBy from 'lodash/sortBy';
import { Config } from '../core/config';
import { remove } from '../core/files';
import { isWithin } from '../core/paths';
import { FoldersService } from '../sources/folders.service';
import { OverlapsService } from '../sources/overlaps.service';
import { makeFolder } from './backupFolder';
import { saveChosenFolder, usualBackupFolder } from '../core/backupFolders';

const SUGGESTED_NAME = 'Porchlight backups';

async function tryWriting(folder) {
  const trial = path.join(folder, `porchlight-trial-${randomUUID()}`);
  try {
    await makeFolder(folder);
    await fs
      .writeFile(trial, 'Can backups be saved here?', { flush: true })
      .finally(() => remove(trial));
  } catch ({ code }) {
    throw new UnprocessableEntityException(
      `Can't write in "${folder}" (${code}). Choose a folder that has room, and that Porchlight may write to.`,
    );
  }
}

/** The owner's choice of where backups go. */
@Injectable()
@Dependencies(FoldersService, OverlapsService, Config)
export class FolderChoiceService {
  constructor(folders, overlaps, config) {
    this.folders = folders;
    this.overlaps = overlaps;
    this.config = config;
  }

  /** `[{ path, freeBytes }]`: a folder on each other disk, the roomiest first. */
  async suggestions() {
    const disks = await this.folders.otherDisks(this.config.dataPath());
    const suggestions = [];
    for (const disk of disks) {
      const folder = path.join(disk.path, SUGGESTED_NAME);
      if (!(await this.overlaps.sourceAround(folder))) {
        suggestions.push({ ...disk, path: folder });
      }
    }
    return sortBy(suggestions, ({ freeBytes }) => -freeBytes);
  }

  async choose(typed) {
    if (this.config.backupDir) {
      throw new ConflictException(
        'PORCHLIGHT_BACKUP_DIR says where backups go. Start the server without it to choose here.',
      );
    }
    const folder = await this.#locate(typed);
    if (folder.path !== usualBackupFolder(this.config)) {
      await this.#requireApart(folder.realPath);
    }
    await tryWriting(folder.path);
    await saveChosenFolder(this.config, folder.path);
  }

  /** The folder need not exist yet, but the one above it must. */
  async #locate(typed) {
    try {
      return await this.folders.locate(typed);
    } catch {
      const above = await this.folders.locate(path.dirname(typed));
      const name = path.basename(typed);
      return {
        path: path.join(above.path, name),
        realPath: path.join(above.realPath, name),
      };
    }
  }

  async #requireApart(realPath) {
    const source = await this.overlaps.sourceAround(realPath);
    if (source) {
      throw new ConflictException(
        `That folder is inside the source "${source.name}", where Porchlight never writes. Choose one outside it.`,
      );
    }
    if (isWithin(await fs.realpath(this.config.dataPath()), realPath)) {
      throw new ConflictException(
        "That folder is part of Porchlight's own data folder. Choose one outside it.",
      );
    }
  }
}
