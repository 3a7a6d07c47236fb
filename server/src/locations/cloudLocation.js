import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { FolderLocation } from './folderLocation';

const BLOCK_BYTES = 512;
// A disk that compresses its files stores a little less than their size.
const STORED_SHARE = 0.75;
const LINUX_FUSE = 0x65735546;
const LINUX_NFS = 0x6969;

/** rclone's mounts and other virtual drives call every file fully stored. */
function mayBeVirtual(folder) {
  return process.platform === 'linux'
    ? [LINUX_FUSE, LINUX_NFS].includes(fs.statfsSync(folder).type)
    : fs.statSync(folder).dev !== fs.statSync(os.homedir()).dev;
}

/** A folder that a sync client or rclone keeps, where reading a file may download it. */
export class CloudLocation extends FolderLocation {
  isCloud = true;
  #mayBeVirtual;

  /** Opens nothing. It blocks, so only the scanner's child processes call it. */
  isOnlineOnly(file) {
    this.#mayBeVirtual ??= mayBeVirtual(this.root);
    if (this.#mayBeVirtual) {
      return true;
    }
    const { blocks, size } = fs.statSync(path.join(this.root, file));
    return blocks * BLOCK_BYTES < size * STORED_SHARE;
  }
}
