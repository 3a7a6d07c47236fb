import { Module } from '@nestjs/common';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { DirectoryRepository } from './directory.repository';
import { DirectoryService } from './directory.service';
import { Feeds } from './feeds';
import { OpmlImport } from './opmlImport';
import { PodcastsController } from './podcasts.controller';
import { PodcastType } from './podcastType';

@Module({
  imports: [SubscriptionsModule],
  controllers: [PodcastsController],
  providers: [
    DirectoryRepository,
    DirectoryService,
    Feeds,
    OpmlImport,
    PodcastType,
  ],
})
export class PodcastsModule {}
