import fs from 'node:fs/promises';
import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import partition from 'lodash/partition';
import {
  backupFoldersOf,
  isBackupFolderChosen,
  usualBackupFolder,
} from '../core/backupFolders';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { BackupsService } from './backups.service';
import { findBackups, withServerName } from './backupFolder';
import { TablesRepository } from './tables.repository';

async function areOnOneDisk(folder, dataFolder) {
  const stats = await fs.stat(folder).catch(() => null);
  return stats?.dev === (await fs.stat(dataFolder)).dev;
}

/** Tells the owner which backups there are to download or restore. */
@Injectable()
@Dependencies(BackupsService, TablesRepository, Config, Clock)
export class BackupOffersService {
  constructor(backups, repository, config, clock) {
    this.backups = backups;
    this.repository = repository;
    this.config = config;
    this.clock = clock;
  }

  /** `backups` are this server's, and `otherBackups` lie beside them. */
  async status() {
    const folders = await backupFoldersOf(this.config);
    const [folder] = folders;
    const own = await this.backups.ownFolder();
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
      isUnderWay: this.backups.isUnderWay,
      problem: await this.backups.problemWith(folder),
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

  /** Every page of the console polls this, so it must not wake a household's backup disk. */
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
}
