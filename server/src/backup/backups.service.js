import {
  Dependencies,
  ConflictException,
  Injectable,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import dayjs from 'dayjs';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { isDiskFull } from '../core/failures';
import { Log } from '../core/log';
import { BackupFolder } from './backupFolder';
import { TablesRepository } from './tables.repository';
import { writeBackup } from './writeBackup';

const CHECK_EVERY_MS = 60_000;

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
  #checkedAt = null;
  #problem = null;

  constructor(repository, config, clock, log) {
    this.repository = repository;
    this.config = config;
    this.clock = clock;
    this.log = log;
  }

  onApplicationBootstrap() {
    const check = () =>
      this.backUpIfDue().catch(err =>
        this.log.warn({ err }, "Can't make today's backup"),
      );
    this.#timer = setInterval(
      check,
      this.config.backupCheckMs ?? CHECK_EVERY_MS,
    );
  }

  async onModuleDestroy() {
    clearInterval(this.#timer);
    this.#stopping.abort();
    await Promise.allSettled([this.#underWay]);
  }

  /** Looks at the folder once a day, so that its disk can sleep, and hourly after a failure. */
  async backUpIfDue() {
    const now = dayjs(this.clock.now());
    const hasLooked = now.isSame(
      this.#checkedAt,
      this.#problem ? 'hour' : 'day',
    );
    const folder = !hasLooked && (await this.#folder());
    if (!folder) {
      return;
    }
    this.#checkedAt = now;
    // A folder that cannot be read fails the backup too, which then says why.
    const backups = await folder.list().catch(() => []);
    if (
      !backups.some(({ madeAt }) => now.isSame(madeAt, 'day')) ||
      this.#problem
    ) {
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

  async status() {
    const folder = await this.#folder();
    const listing = await folder?.list().then(
      backups => ({ backups }),
      error => ({ problem: explain(error, folder.path) }),
    );
    return {
      folder: this.config.backupPath(),
      isOnDataDisk: (await folder?.isOnDiskOf(this.config.dataPath())) ?? false,
      isUnderWay: this.#underWay !== null,
      problem: this.#problem,
      backups: [],
      ...listing,
    };
  }

  /** The folder that holds the backup of this name. */
  async folderOf(name) {
    const { folder, backups } = await this.status();
    if (!backups.some(backup => backup.name === name)) {
      throw new NotFoundException('That backup is no longer kept.');
    }
    return folder;
  }

  async #folder() {
    const household = await this.repository.household();
    return (
      household && new BackupFolder(this.config.backupPath(), household.id)
    );
  }

  async #make() {
    const folder = await this.#folder();
    if (!folder) {
      throw new ConflictException(
        'There is nothing to back up yet. Add a folder or pair a phone first.',
      );
    }
    const { repository, config } = this;
    const madeAt = this.clock.now();
    const name = folder.nameFor(madeAt);
    try {
      await folder.make();
      await writeBackup(
        { repository, config },
        { target: folder.pathOf(name), madeAt, signal: this.#stopping.signal },
      );
      await folder.tidy(madeAt);
      this.#problem = null;
      return { name };
    } catch (error) {
      this.#problem = explain(error, folder.path);
      throw new ServiceUnavailableException(this.#problem);
    }
  }
}
