import { Module } from '@nestjs/common';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { DirectoryRepository } from './directory.repository';
import { DirectoryService } from './directory.service';
import { FeedsService } from './feeds.service';
import { OpmlController } from './opml.controller';
import { OpmlImportService } from './opmlImport.service';
import { PodcastsController } from './podcasts.controller';
import { PodcastTypeService } from './podcastType.service';

@Module({
  imports: [SubscriptionsModule],
  controllers: [OpmlController, PodcastsController],
  providers: [
    DirectoryRepository,
    DirectoryService,
    FeedsService,
    OpmlImportService,
    PodcastTypeService,
  ],
})
export class PodcastsModule {}
