import fs from 'node:fs/promises';
import {
  Dependencies,
  ConflictException,
  Injectable,
  ServiceUnavailableException,
} from '@nestjs/common';
import dayjs from 'dayjs';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { isDiskFull } from '../core/failures';
import { remove } from '../core/files';
import { Log } from '../core/log';
import { BackupFolder, makeFolder } from './backupFolder';
import { backupFoldersOf, usualBackupFolder } from '../core/backupFolders';
import {
  fetchPictures,
  removableAmong,
  shedPictures,
} from './importedPictures';
import { TablesRepository } from './tables.repository';
import { writeBackup } from './writeBackup';

function explain(error, folder) {
  if (isDiskFull(error)) {
    return `There is no room for a backup. Free some space for ${folder} and for the data folder.`;
  }
  return error.path?.startsWith(folder)
    ? `Can't use ${folder} (${error.code}). Check that its disk is connected and that Porchlight may write there.`
    : `The backup failed (${error.message}).`;
}

/** Makes a backup on each day that the server runs, whichever hours those are. */
@Injectable()
@Dependencies(TablesRepository, Config, Clock, Log)
export class BackupsService {
  #stopping = new AbortController();
  #timer;
  #underWay = null;
  // `{ folder, at }` of the last look, and `{ folder, message }` of the last failure.
  #check = null;
  #failure = null;
  // The folder in which the last backup found no room for the imported pictures.
  #crampedFolder = null;

  constructor(repository, config, clock, log) {
    this.repository = repository;
    this.config = config;
    this.clock = clock;
    this.log = log;
  }

  startUp() {
    const check = () =>
      this.backUpIfDue().catch(err =>
        this.log.warn({ err }, "Can't make today's backup"),
      );
    this.#timer = setInterval(check, this.config.backupCheckMs);
  }

  async shutDown() {
    clearInterval(this.#timer);
    this.#stopping.abort();
    await Promise.allSettled([this.#underWay]);
  }

  /** Looks at the folder once a day, so that its disk can sleep, and hourly after a failure. */
  async backUpIfDue() {
    const now = dayjs(this.clock.now());
    const [present] = await backupFoldersOf(this.config);
    const hasFailed = this.#failure?.folder === present;
    const hasLooked =
      this.#check?.folder === present &&
      now.isSame(this.#check.at, hasFailed ? 'hour' : 'day');
    const folder = !hasLooked && (await this.ownFolder());
    if (!folder) {
      return;
    }
    this.#check = { folder: folder.path, at: now };
    // A folder that cannot be read fails the backup too, which then says why.
    const backups = await folder.list().catch(() => []);
    const isTodays = ({ madeAt }) => now.isSame(madeAt, 'day') && madeAt <= now;
    if (hasFailed || !backups.some(isTodays)) {
      await (this.#underWay ?? this.backUp());
    }
  }

  /**
   * Resolves to the `{ name }` of a backup that has every change so far. One that is
   * under way may lack the latest, so all who ask meanwhile share the one after it.
   */
  async backUp() {
    await Promise.allSettled([this.#underWay]);
    if (this.#stopping.signal.aborted) {
      throw new ServiceUnavailableException('The server is stopping.');
    }
    this.#underWay ??= this.#make().finally(() => {
      this.#underWay = null;
    });
    return this.#underWay;
  }

  /** Runs once the server has stopped. It removes no older backup, since one is about to be restored. */
  async backUpBeforeRestore() {
    const folder = await this.ownFolder();
    if (folder) {
      await this.#write(folder, this.clock.now());
    }
  }

  get isUnderWay() {
    return this.#underWay !== null;
  }

  /** Where this server's backups go, or null while it has no household. */
  async ownFolder() {
    const household = await this.repository.household();
    const [folder] = await backupFoldersOf(this.config);
    return household && new BackupFolder(folder, household.id);
  }

  /** Why backups can't be made in a folder, or null. */
  async problemWith(folder) {
    const error = await fs.readdir(folder).then(
      () => null,
      thrown => thrown,
    );
    if (error && !(error.code === 'ENOENT' && this.#mayMake(folder))) {
      return explain(error, folder);
    }
    if (this.#failure?.folder === folder) {
      return this.#failure.message;
    }
    return this.#crampedFolder === folder
      ? `The last backup had no room for the imported pictures. Free some space for ${folder}, or choose another folder.`
      : null;
  }

  // A folder that was chosen on the console was made then. If it is gone, so is its disk.
  #mayMake(folder) {
    return this.config.backupDir || folder === usualBackupFolder(this.config);
  }

  async #write(folder, madeAt, signal) {
    const { repository, config } = this;
    const name = folder.nameFor(madeAt);
    if (this.#mayMake(folder.path)) {
      await makeFolder(folder.path);
    }
    await folder.removeDrafts();
    const written = await writeBackup(
      { repository, config },
      { target: folder.pathOf(name), madeAt, signal },
    );
    return { name, madeAt, ...written };
  }

  /** The new backup is whole even if the data folder has lost some pictures. */
  async #fetchLostPictures() {
    const { config, log } = this;
    const { signal } = this.#stopping;
    const inUse = await this.repository.picturesInUse();
    const folders = await backupFoldersOf(config);
    await fetchPictures(inUse, folders, { config, log, signal }).catch(err =>
      log.warn({ err }, "Can't put back the pictures that were lost"),
    );
  }

  async #removeSurplus(folder, { madeAt, pictures }) {
    const backups = await folder.sortOut(madeAt);
    for (const { file } of await removableAmong(backups, pictures)) {
      await remove(file);
    }
  }

  // A later one is left alone. Two copies of a server that share the folder could
  // otherwise each take the pictures out of the other's backup.
  async #shrinkOlder(folder, { name, pictures }) {
    const { config } = this;
    const { signal } = this.#stopping;
    const backups = await folder.list();
    // Their names sort by their dates.
    for (const older of backups.filter(each => each.name < name)) {
      await shedPictures(older, pictures, { config, signal }).catch(err =>
        this.log.warn({ err }, `Can't make ${older.name} smaller`),
      );
    }
  }

  async #make() {
    const folder = await this.ownFolder();
    if (!folder) {
      throw new ConflictException(
        'There is nothing to back up yet. Add a folder or pair a phone first.',
      );
    }
    const madeAt = this.clock.now();
    try {
      await this.#fetchLostPictures();
      const made = await this.#write(folder, madeAt, this.#stopping.signal);
      await this.#removeSurplus(folder, made);
      await this.#shrinkOlder(folder, made);
      this.#failure = null;
      this.#crampedFolder = made.isWhole ? null : folder.path;
      return { name: made.name };
    } catch (error) {
      const message = explain(error, folder.path);
      this.#failure = { folder: folder.path, message };
      throw new ServiceUnavailableException(message);
    }
  }
}
