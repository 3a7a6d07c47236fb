import { Module } from '@nestjs/common';
import { RelayRequests } from './relayRequests';
import { RemoteRepository } from './remote.repository';
import { RemoteService } from './remote.service';

@Module({
  providers: [RelayRequests, RemoteRepository, RemoteService],
  exports: [RelayRequests, RemoteService],
})
export class RemoteModule {}
