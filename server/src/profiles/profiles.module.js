import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { LimitsPreviewController } from './limitsPreview.controller';
import { LimitsPreviewRepository } from './limitsPreview.repository';
import { LimitsPreviewService } from './limitsPreview.service';
import { ProfilesController } from './profiles.controller';
import { ProfilesRepository } from './profiles.repository';
import { ProfilesService } from './profiles.service';
import { ProfileSessionsService } from './profileSessions.service';

@Module({
  imports: [ItemsModule],
  controllers: [ProfilesController, LimitsPreviewController],
  providers: [
    ProfilesRepository,
    ProfilesService,
    ProfileSessionsService,
    LimitsPreviewRepository,
    LimitsPreviewService,
  ],
  exports: [ProfilesService],
})
export class ProfilesModule {}
