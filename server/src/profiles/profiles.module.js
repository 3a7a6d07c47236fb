import { Module } from '@nestjs/common';
import { ProfilesController } from './profiles.controller';
import { ProfilesRepository } from './profiles.repository';
import { ProfilesService } from './profiles.service';
import { SessionsService } from './sessions.service';

@Module({
  controllers: [ProfilesController],
  providers: [ProfilesRepository, ProfilesService, SessionsService],
  exports: [ProfilesService, SessionsService],
})
export class ProfilesModule {}
