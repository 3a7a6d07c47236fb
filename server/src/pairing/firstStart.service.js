import { Dependencies, Injectable } from '@nestjs/common';
import { BackupsService } from '../backup/backups.service';
import { PairingRepository } from './pairing.repository';
import { PairingService } from './pairing.service';

/** Opens a new server to one tap. One that has backups is not new: it has lost its database. */
@Injectable()
@Dependencies(PairingRepository, PairingService, BackupsService)
export class FirstStartService {
  constructor(repository, pairing, backups) {
    this.repository = repository;
    this.pairing = pairing;
    this.backups = backups;
  }

  async onApplicationBootstrap() {
    if (!(await this.repository.takeFirstStart())) {
      return;
    }
    const { offeredBackup, offerProblem } = await this.backups.offer();
    if (!offeredBackup && !offerProblem) {
      this.pairing.allowOneTap();
    }
  }
}
