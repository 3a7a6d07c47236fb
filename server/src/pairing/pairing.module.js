import { Module } from '@nestjs/common';
import { BackupModule } from '../backup/backup.module';
import { IdentityModule } from '../identity/identity.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { DevicesController } from './devices.controller';
import { DevicesRepository } from './devices.repository';
import { DevicesService } from './devices.service';
import { FirstStartService } from './firstStart.service';
import { InvitationsController } from './invitations.controller';
import { InvitationsRepository } from './invitations.repository';
import { PairingController } from './pairing.controller';
import { PairingRepository } from './pairing.repository';
import { PairingService } from './pairing.service';

@Module({
  imports: [BackupModule, IdentityModule, ProfilesModule],
  controllers: [DevicesController, InvitationsController, PairingController],
  providers: [
    DevicesRepository,
    DevicesService,
    FirstStartService,
    InvitationsRepository,
    PairingRepository,
    PairingService,
  ],
})
export class PairingModule {}
