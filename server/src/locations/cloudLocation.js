import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { FolderLocation } from './folderLocation';
import { BLOCK_BYTES, LINUX_FUSE } from './onlineOnly';

// A disk that compresses its files stores a little less than their size.
const STORED_SHARE = 0.75;
const LINUX_NFS = 0x6969;

/** rclone's mounts and other virtual drives call every file fully stored. */
function mayBeVirtual(folder) {
  return process.platform === 'linux'
    ? [LINUX_FUSE, LINUX_NFS].includes(fs.statfsSync(folder).type)
    : fs.statSync(folder).dev !== fs.statSync(os.homedir()).dev;
}

/** A folder that the owner marked as a cloud folder. A file in it may look stored, yet be only online. */
export class CloudLocation extends FolderLocation {
  isCloud = true;
  #mayBeVirtual;

  /** Opens nothing. It blocks, so only the scanner's child processes call it. */
  mayNeedDownload(file) {
    this.#mayBeVirtual ??= mayBeVirtual(this.root);
    if (this.#mayBeVirtual) {
      return true;
    }
    const { blocks, size } = fs.statSync(path.join(this.root, file));
    return blocks * BLOCK_BYTES < size * STORED_SHARE;
  }
}
