import fs from 'node:fs/promises';
import path from 'node:path';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { writeWhole } from './writeWhole';
import { exists } from './files';

// One folder a line, the latest choice first. It lies in the data folder, since
// it is needed most when the database is gone.
const CHOICES_FILE = 'backup-folders.txt';

export const usualBackupFolder = config => config.dataPath('backups');

async function readChoices(config) {
  const file = config.dataPath(CHOICES_FILE);
  const text = (await exists(file)) ? await fs.readFile(file, 'utf8') : '';
  return compact(text.split(/\r?\n/));
}

/** Every folder that may hold backups. New ones go to the first. */
export async function backupFoldersOf(config) {
  const folders = compact([
    config.backupDir,
    ...(await readChoices(config)),
    usualBackupFolder(config),
  ]);
  return uniq(folders.map(folder => path.resolve(folder)));
}

export const isBackupFolderChosen = async config =>
  Boolean(config.backupDir) || (await readChoices(config)).length > 0;

export async function saveChosenFolder(config, folder) {
  const choices = uniq([folder, ...(await readChoices(config))]);
  await writeWhole(config.dataPath(CHOICES_FILE), `${choices.join('\n')}\n`, {
    flush: true,
  });
}
