import { Module } from '@nestjs/common';
import { DerivedModule } from '../derived/derived.module';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { EmbeddedSubtitlesService } from './embeddedSubtitles.service';
import { ExternalSubtitlesService } from './externalSubtitles.service';
import { SubtitlesController } from './subtitles.controller';
import { SubtitlesService } from './subtitles.service';

@Module({
  imports: [DerivedModule, EnrichModule, LocationsModule, MediaModule],
  controllers: [SubtitlesController],
  providers: [
    EmbeddedSubtitlesService,
    ExternalSubtitlesService,
    SubtitlesService,
  ],
  exports: [EmbeddedSubtitlesService, SubtitlesService],
})
export class SubtitlesModule {}
