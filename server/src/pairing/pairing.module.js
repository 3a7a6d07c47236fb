import { Module } from '@nestjs/common';
import { IdentityModule } from '../identity/identity.module';
import { RemoteModule } from '../remote/remote.module';
import { PairingController } from './pairing.controller';
import { PairingRepository } from './pairing.repository';
import { PairingService } from './pairing.service';

@Module({
  imports: [IdentityModule, RemoteModule],
  controllers: [PairingController],
  providers: [PairingRepository, PairingService],
  exports: [PairingService],
})
export class PairingModule {}
