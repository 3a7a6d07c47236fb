import fs from 'node:fs/promises';
import {
  Dependencies,
  ConflictException,
  Injectable,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import dayjs from 'dayjs';
import partition from 'lodash/partition';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { isDiskFull } from '../core/failures';
import { Log } from '../core/log';
import { BackupFolder, makeFolder } from './backupFolder';
import {
  backupFoldersOf,
  isBackupFolderChosen,
  usualBackupFolder,
} from '../core/backupFolders';
import { findBackups, withServerName } from './foundBackups';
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

async function areOnOneDisk(folder, dataFolder) {
  const stats = await fs.stat(folder).catch(() => null);
  return stats?.dev === (await fs.stat(dataFolder)).dev;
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
    const folder = !hasLooked && (await this.#ownFolder());
    if (!folder) {
      return;
    }
    this.#check = { folder: folder.path, at: now };
    // A folder that cannot be read fails the backup too, which then says why.
    const backups = await folder.list().catch(() => []);
    const isTodays = ({ madeAt }) => now.isSame(madeAt, 'day') && madeAt <= now;
    if (hasFailed || !backups.some(isTodays)) {
      await this.backUp();
    }
  }

  /** Resolves to the new backup's `{ name }`. Asking while one is being made joins that one. */
  backUp() {
    this.#underWay ??= this.#make().finally(() => {
      this.#underWay = null;
    });
    return this.#underWay;
  }

  /** For a server that has stopped. It removes no older backup, since one is about to be restored. */
  async backUpBeforeRestore() {
    const folder = await this.#ownFolder();
    if (folder) {
      await this.#write(folder, this.clock.now());
    }
  }

  /** `backups` are this server's, and `otherBackups` lie beside them. */
  async status() {
    const folders = await backupFoldersOf(this.config);
    const [folder] = folders;
    const own = await this.#ownFolder();
    const [backups, others] = partition(
      await findBackups(folders),
      ({ name }) => own && name.startsWith(own.prefix),
    );
    return {
      folder,
      usualFolder: usualBackupFolder(this.config),
      isFolderChosen: await isBackupFolderChosen(this.config),
      isFolderFixed: Boolean(this.config.backupDir),
      isOnDataDisk:
        folder === usualBackupFolder(this.config) ||
        (await areOnOneDisk(folder, this.config.dataPath())),
      isUnderWay: this.#underWay !== null,
      problem: await this.#problemWith(folder),
      backups,
      otherBackups: await Promise.all(others.map(withServerName)),
      hasHousehold: own !== null,
    };
  }

  /**
   * For a server on which nothing is set up: the newest backup that can be read,
   * and any problem with the folder, which may hold a newer one.
   */
  async offer() {
    if (await this.repository.household()) {
      return { offeredBackup: null, offerProblem: null };
    }
    const { otherBackups, problem } = await this.status();
    const readable = otherBackups.filter(backup => backup.serverName);
    // One that is dated in the future was made by a wrong clock, maybe long ago.
    const isPast = ({ madeAt }) => madeAt <= this.clock.now();
    return {
      offeredBackup: readable.find(isPast) ?? readable[0] ?? null,
      offerProblem:
        problem && `Your latest backups are out of reach. ${problem}`,
    };
  }

  /** For every page of the console. It leaves a household's backup disk asleep. */
  async reminders() {
    return {
      ...(await this.offer()),
      isFolderChosen: await isBackupFolderChosen(this.config),
      waitingCount: await this.repository.countWaitingDevices(),
    };
  }

  /** The backup of this name, whichever server's it is. */
  async find(name) {
    const backups = await findBackups(await backupFoldersOf(this.config));
    const backup = backups.find(found => found.name === name);
    if (!backup) {
      throw new NotFoundException('That backup is no longer kept.');
    }
    return backup;
  }

  async #problemWith(folder) {
    const error = await fs.readdir(folder).then(
      () => null,
      thrown => thrown,
    );
    if (error && !(error.code === 'ENOENT' && this.#mayMake(folder))) {
      return explain(error, folder);
    }
    return this.#failure?.folder === folder ? this.#failure.message : null;
  }

  // A folder that was chosen on the console was made then. If it is gone, so is its disk.
  #mayMake(folder) {
    return this.config.backupDir || folder === usualBackupFolder(this.config);
  }

  async #ownFolder() {
    const household = await this.repository.household();
    const [folder] = await backupFoldersOf(this.config);
    return household && new BackupFolder(folder, household.id);
  }

  async #write(folder, madeAt, signal) {
    const { repository, config } = this;
    const name = folder.nameFor(madeAt);
    if (this.#mayMake(folder.path)) {
      await makeFolder(folder.path);
    }
    await writeBackup(
      { repository, config },
      { target: folder.pathOf(name), madeAt, signal },
    );
    return name;
  }

  async #make() {
    const folder = await this.#ownFolder();
    if (!folder) {
      throw new ConflictException(
        'There is nothing to back up yet. Add a folder or pair a phone first.',
      );
    }
    const madeAt = this.clock.now();
    try {
      const name = await this.#write(folder, madeAt, this.#stopping.signal);
      await folder.tidy(madeAt);
      this.#failure = null;
      return { name };
    } catch (error) {
      const message = explain(error, folder.path);
      this.#failure = { folder: folder.path, message };
      throw new ServiceUnavailableException(message);
    }
  }
}
