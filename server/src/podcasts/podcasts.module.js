import { Module } from '@nestjs/common';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { DirectoryRepository } from './directory.repository';
import { DirectoryService } from './directory.service';
import { Feeds } from './feeds';
import { OpmlController } from './opml.controller';
import { OpmlImport } from './opmlImport';
import { PodcastsController } from './podcasts.controller';
import { PodcastType } from './podcastType';

@Module({
  imports: [SubscriptionsModule],
  controllers: [OpmlController, PodcastsController],
  providers: [
    DirectoryRepository,
    DirectoryService,
    Feeds,
    OpmlImport,
    PodcastType,
  ],
})
export class PodcastsModule {}
