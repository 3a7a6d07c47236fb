import fs from 'node:fs/promises';

export const SYNCED_AT = new Date(2021, 5, 1);
export const NEEDS_SPARSE_FILES = { skip: process.platform === 'win32' };

/**
 * Leaves a file as a sync client does, with its size and date but no content,
 * so reading it would find it damaged. Resolves to the way to download it again.
 */
export async function makeOnlineOnly(file) {
  const content = await fs.readFile(file);
  await fs.truncate(file, 0);
  await fs.truncate(file, content.length);
  await fs.utimes(file, SYNCED_AT, SYNCED_AT);
  return async () => {
    await fs.writeFile(file, content);
    await fs.utimes(file, SYNCED_AT, SYNCED_AT);
  };
}
