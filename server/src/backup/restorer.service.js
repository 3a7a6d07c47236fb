import {
  ConflictException,
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { Config } from '../core/config';
import { Database } from '../core/database';
import { Log } from '../core/log';
import { Restarter } from '../core/restarter';
import { SetupError } from '../core/setupError';
import { BackupOffersService } from './backupOffers.service';
import { BackupsService } from './backups.service';
import { restoreInto, withUnpacked } from './restoreBackup';
import { TablesRepository } from './tables.repository';

/** The console's Restore: the server stops, takes in a backup, and starts again. */
@Injectable()
@Dependencies(
  BackupsService,
  BackupOffersService,
  Restarter,
  TablesRepository,
  Config,
  Database,
  Log,
)
export class RestorerService {
  #isRestoring = false;

  constructor(backups, offers, restarter, repository, config, database, log) {
    this.backups = backups;
    this.offers = offers;
    this.restarter = restarter;
    this.parts = { repository, config, database, log };
  }

  status() {
    const { failure } = this.restarter;
    return {
      isRestoring: this.#isRestoring,
      restoreProblem: failure && `The restore failed (${failure.message}).`,
    };
  }

  /** Checks a backup while the server still runs, and resolves to a function that restores it. */
  async prepare(name) {
    const { file } = await this.offers.find(name);
    if (this.#isRestoring) {
      throw new ConflictException('A backup is already being restored.');
    }
    this.#isRestoring = true;
    await withUnpacked(file, this.parts.config, () => {}).catch(error => {
      this.#isRestoring = false;
      throw error instanceof SetupError
        ? new UnprocessableEntityException(error.message)
        : error;
    });
    return () => this.restarter.restartAround(() => this.#restore(file));
  }

  #restore(file) {
    return withUnpacked(file, this.parts.config, async unpacked => {
      await this.backups.backUpBeforeRestore();
      await restoreInto(this.parts, unpacked);
    });
  }
}
