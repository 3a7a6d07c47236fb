import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { MediaModule } from '../media/media.module';
import { SubtitlesModule } from '../subtitles/subtitles.module';
import { ItemMediaService } from './itemMedia.service';
import { ItemsController } from './items.controller';
import { ItemsRepository } from './items.repository';
import { ItemsService } from './items.service';
import { ItemSummariesService } from './itemSummaries.service';
import { SummariesRepository } from './summaries.repository';

@Module({
  imports: [ArtworkModule, MediaModule, SubtitlesModule],
  controllers: [ItemsController],
  providers: [
    ItemsRepository,
    SummariesRepository,
    ItemMediaService,
    ItemSummariesService,
    ItemsService,
  ],
  exports: [ItemMediaService, ItemSummariesService],
})
export class ItemsModule {}
