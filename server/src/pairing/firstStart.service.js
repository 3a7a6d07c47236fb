import { Dependencies, Injectable } from '@nestjs/common';
import { BackupOffersService } from '../backup/backupOffers.service';
import { PairingRepository } from './pairing.repository';
import { PairingService } from './pairing.service';

/** Opens a new server to one tap. One that has backups is not new: it has lost its database. */
@Injectable()
@Dependencies(PairingRepository, PairingService, BackupOffersService)
export class FirstStartService {
  constructor(repository, pairing, offers) {
    this.repository = repository;
    this.pairing = pairing;
    this.offers = offers;
  }

  async onApplicationBootstrap() {
    if (!(await this.repository.takeFirstStart())) {
      return;
    }
    const { offeredBackup, offerProblem } = await this.offers.offer();
    if (!offeredBackup && !offerProblem) {
      this.pairing.allowOneTap();
    }
  }
}
