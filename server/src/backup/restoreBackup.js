import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import { backupFoldersOf } from '../core/backupFolders';
import { Config, makeDataFolder } from '../core/config';
import { Database } from '../core/database';
import { lockDatabase } from '../core/databaseLock';
import { isDiskFull } from '../core/failures';
import { rename } from '../core/files';
import { KEY_FILE, Keys } from '../core/keys';
import { createLog } from '../core/log';
import { databaseSetupError, listMigrations, migrate } from '../core/migrate';
import { exitWith, SetupError } from '../core/setupError';
import { sealPlainRows } from '../subscriptions/sealing/sealPlainRows';
import { unpack } from './archive';
import { copyDataFiles, inWorkFolder } from './dataFiles';
import {
  fetchPictures,
  forgetLostPictures,
  movePicturesIn,
  picturesToRestore,
} from './importedPictures';
import { TablesRepository } from './tables.repository';

const USE_A_NEW_DATABASE =
  'Make an empty one with createdb, and set DATABASE_URL to it.';

const noRoomIn = config =>
  `There is no room to unpack the backup in ${config.dataPath()}. Free some space there.`;

const isBeginningOf = (all, names) =>
  names.every((name, index) => name === all[index]);

async function readBackup(file, folder, config) {
  await fs.access(file, fs.constants.R_OK).catch(({ code }) => {
    throw new SetupError(
      `Can't read ${file} (${code}). Check its path, and that this account may read it.`,
    );
  });
  const pictures = await picturesToRestore({ file }, config);
  const manifest = await unpack(file, folder, { pictures }).catch(error => {
    throw new SetupError(
      isDiskFull(error)
        ? noRoomIn(config)
        : `${file} is damaged, or is not a Porchlight backup. Try another one.`,
    );
  });
  if (!isBeginningOf(await listMigrations(), manifest.migrations)) {
    throw new SetupError(
      'That backup is from a newer Porchlight. Update this one, then restore it.',
    );
  }
  return manifest;
}

/** Runs `work({ file, manifest, folder })` on a backup that has been unpacked and checked. */
export const withUnpacked = (file, config, work) =>
  inWorkFolder(config.dataPath('restoring'), async folder =>
    work({ file, manifest: await readBackup(file, folder, config), folder }),
  );

const hasOurTables = async repository =>
  (await repository.list()).some(({ name }) => name === 'server_settings');

async function requireUnused(repository) {
  const isInUse = await repository.hasOtherConnections().catch(error => {
    throw databaseSetupError(error);
  });
  if (isInUse) {
    throw new SetupError(
      'That database is in use. Stop Porchlight, and any other program that has it open.',
    );
  }
  const isOurs = await hasOurTables(repository);
  if (!isOurs && (await repository.list()).length > 0) {
    throw new SetupError(
      `That database holds another program's tables. ${USE_A_NEW_DATABASE}`,
    );
  }
  // A server that was only started and stopped has left tables with nothing in them.
  const household = isOurs && (await repository.household());
  if (household) {
    throw new SetupError(
      `That database already holds the server "${household.name}". ${USE_A_NEW_DATABASE}`,
    );
  }
}

/** The key that was there may be another household's, so it is never overwritten. */
async function setOtherKeyAside(config, folder) {
  const present = config.dataPath(KEY_FILE);
  const restored = await fs.readFile(path.join(folder, KEY_FILE));
  if (existsSync(present) && !restored.equals(await fs.readFile(present))) {
    await rename(present, `${present}.replaced-${Date.now()}`);
  }
}

/** An older backup's pictures are in the newer ones beside it. */
async function restorePictures({ config, log }, { file, manifest, folder }) {
  const folders = [path.dirname(file), ...(await backupFoldersOf(config))];
  try {
    await movePicturesIn(folder, config);
    await fetchPictures(manifest.usedPictures, folders, { config, log });
  } catch (error) {
    throw isDiskFull(error) ? new SetupError(noRoomIn(config)) : error;
  }
}

/**
 * The rows go in late and all at once, so a restore that is cut short can be run
 * again. Resolves to the count of imported pictures that no backup at hand holds.
 */
export async function restoreInto(parts, { file, manifest, folder }) {
  const { config, database, repository, log } = parts;
  await restorePictures(parts, { file, manifest, folder });
  if (await hasOurTables(repository)) {
    await migrate(database, log, { direction: 'down' });
  }
  const foreignTables = await repository.list();
  await migrate(database, log, { count: manifest.migrations.length });
  await setOtherKeyAside(config, folder);
  await copyDataFiles(manifest.dataFiles, {
    from: folder,
    to: config.dataPath(),
    flush: true,
  });
  // Either database may have tables that are not Porchlight's.
  const ownTables = differenceBy(
    await repository.list(),
    foreignTables,
    'name',
  );
  const tables = intersectionBy(manifest.tables, ownTables, 'name');
  await repository.load(
    tables.map(table => ({ ...table, file: path.join(folder, table.file) })),
  );
  await migrate(database, log);
  await sealPlainRows(database, new Keys(config));
  return forgetLostPictures(parts);
}

/**
 * Restores `file` into the database and data folder of `settings`, and resolves to
 * `{ serverName, madeAt, lostPictureCount }`.
 */
export async function restoreBackup(file, settings) {
  const config = new Config(settings);
  await makeDataFolder(config);
  const log = createLog(config);
  const database = new Database(config.databaseUrl, log);
  const parts = {
    config,
    database,
    repository: new TablesRepository(database),
    log,
  };
  return withUnpacked(file, config, async unpacked => {
    await requireUnused(parts.repository);
    const unlock = await lockDatabase(config.databaseUrl, exitWith);
    const lostPictureCount = await restoreInto(parts, unpacked).finally(unlock);
    return { ...unpacked.manifest, lostPictureCount };
  }).finally(() => database.close());
}
