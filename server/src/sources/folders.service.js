import os from 'node:os';
import path from 'node:path';
import {
  BadRequestException,
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { isLocationError, reasonFor } from '../core/locationErrors';
import { DiskPoolService } from '../scanner/diskPool.service';

const EXAMPLE = process.platform === 'win32' ? 'D:\\Movies' : '/media/movies';

function absolutePath(typed) {
  // "Copy as path" on Windows puts quotes around it.
  const unquoted = typed.trimStart().replace(/^"(.*)"\s*$/, '$1');
  if (!path.isAbsolute(unquoted)) {
    throw new BadRequestException(
      /^\w{2,}:\/\//.test(unquoted)
        ? "Mount that share on the server's computer, then choose its folder."
        : `Enter the folder's full path on the server, such as ${EXAMPLE}.`,
    );
  }
  return path.resolve(unquoted);
}

function whyNot(folder, error) {
  if (error.code === 'ENOENT') {
    return `The server has no folder at "${folder}". Check the path, and that its drive is connected.`;
  }
  return error.code === 'ENOTDIR'
    ? `"${folder}" is not a folder. Choose the folder that holds your files.`
    : `Can't open "${folder}". ${reasonFor(error)}`;
}

/** The server's own folders, for an owner who is choosing one. */
@Injectable()
@Dependencies(DiskPoolService)
export class FoldersService {
  constructor(pool) {
    this.pool = pool;
  }

  /**
   * `{ path, parent, folders: [{ name, path }] }`. With no path, or above a
   * folder whose `parent` is null, come the home folder and the drives.
   */
  async browse(typed, options) {
    if (!typed) {
      return {
        path: null,
        parent: null,
        folders: await this.#startingPlaces(),
      };
    }
    const folder = absolutePath(typed);
    const names = await this.#look('browseFolder', folder, options);
    const parent = path.dirname(folder);
    return {
      path: folder,
      parent: parent === folder ? null : parent,
      folders: names.map(name => ({ name, path: path.join(folder, name) })),
    };
  }

  /** A folder's `{ path, realPath }`, or a refusal that says what is wrong. */
  async locate(typed) {
    const folder = absolutePath(typed);
    const realPath = await this.#look('resolveFolder', folder);
    return { path: folder, realPath };
  }

  /** `[{ path, freeBytes }]` of the writable disks besides `folder`'s. It is empty if a share hangs. */
  otherDisks(folder) {
    return this.pool
      .run({ borrower: 'drives' }, 'listOtherDisks', { folder })
      .catch(() => []);
  }

  async #startingPlaces() {
    const drives = await this.pool.run({ borrower: 'drives' }, 'listDrives');
    return [
      { name: 'Home folder', path: os.homedir() },
      ...drives.map(drive => ({ name: drive, path: drive })),
    ];
  }

  async #look(task, folder, options) {
    try {
      return await this.pool.run({ borrower: folder }, task, {
        folder,
        ...options,
      });
    } catch (error) {
      throw isLocationError(error)
        ? new UnprocessableEntityException(whyNot(folder, error))
        : error;
    }
  }
}
