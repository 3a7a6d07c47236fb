import fs from 'node:fs/promises';

export const SYNCED_AT = new Date(2021, 5, 1);
export const NEEDS_SPARSE_FILES = { skip: process.platform === 'win32' };

const NEVER = new Date(0);

/**
 * Leaves a file as a sync client does, with its size and date but no content,
 * so reading it would find it damaged. Resolves to the way to download it again.
 */
export async function makeOnlineOnly(file) {
  const content = await fs.readFile(file);
  const { mtime } = await fs.stat(file);
  // In one step, since a scan may be looking.
  async function replace(bytes) {
    const draft = `${file}.draft`;
    await fs.writeFile(draft, bytes);
    await fs.truncate(draft, content.length);
    await fs.utimes(draft, NEVER, mtime);
    await fs.rename(draft, file);
  }
  await replace('');
  return () => replace(content);
}

/** Whether any program has read a file since `makeOnlineOnly`, by its access time. */
export const wasFetched = async file => (await fs.stat(file)).atime > NEVER;

/** An NFO file that is too large to pass for one that is stored in its inode. */
export const nfo = (root, body) =>
  `<${root}>${body}</${root}>`.padEnd(1024, '\n');
