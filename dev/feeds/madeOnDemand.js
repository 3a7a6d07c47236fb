import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { SharedWork } from '../../server/src/derived/sharedWork';

/** Gives `send(response, name, write)`, which calls `write(file)` only the first time. */
export function madeOnDemand(dataDir) {
  const making = new SharedWork();

  async function make(name, write) {
    await mkdir(dataDir, { recursive: true });
    const workDir = await mkdtemp(path.join(dataDir, 'draft-'));
    await write(path.join(workDir, name));
    await rename(path.join(workDir, name), path.join(dataDir, name));
    await rm(workDir, { recursive: true });
  }

  return async function send(response, name, write) {
    if (!existsSync(path.join(dataDir, name))) {
      await making.join(name, () => make(name, write));
    }
    response.sendFile(name, { root: dataDir });
  };
}
