import uniqBy from 'lodash/uniqBy';
import { readManifest } from './archive';
import { byNewest, listBackups } from './backupFolder';

/** Every server's backups in those of `folders` that can be read, newest first. */
export async function findBackups(folders) {
  const lists = await Promise.all(
    folders.map(folder => listBackups(folder).catch(() => [])),
  );
  return byNewest(uniqBy(lists.flat(), 'name'));
}

/** Adds the `serverName` that is inside a backup, or null if it cannot be read. */
export async function withServerName(backup) {
  const manifest = await readManifest(backup.file).catch(() => null);
  return { ...backup, serverName: manifest?.serverName ?? null };
}
