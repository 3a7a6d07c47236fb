import { Module } from '@nestjs/common';
import { RelayRequestsService } from './relayRequests.service';
import { RemoteRepository } from './remote.repository';
import { RemoteService } from './remote.service';

@Module({
  providers: [RelayRequestsService, RemoteRepository, RemoteService],
  exports: [RemoteService],
})
export class RemoteModule {}
