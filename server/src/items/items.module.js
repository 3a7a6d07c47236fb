import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { MediaModule } from '../media/media.module';
import { MediaRepository } from '../media/media.repository';
import { SubtitlesModule } from '../subtitles/subtitles.module';
import { ItemMedia } from './itemMedia';
import { ItemsController } from './items.controller';
import { ItemsRepository } from './items.repository';
import { ItemsService } from './items.service';
import { ItemSummaries } from './itemSummaries';
import { SummariesRepository } from './summaries.repository';

@Module({
  imports: [ArtworkModule, MediaModule, SubtitlesModule],
  controllers: [ItemsController],
  providers: [
    MediaRepository,
    ItemsRepository,
    SummariesRepository,
    ItemMedia,
    ItemSummaries,
    ItemsService,
  ],
  exports: [ItemMedia, ItemSummaries, ItemsService],
})
export class ItemsModule {}
