import { Module } from '@nestjs/common';
import { DerivedModule } from '../derived/derived.module';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { EmbeddedSubtitles } from './embeddedSubtitles';
import { ExternalSubtitles } from './externalSubtitles';
import { SubtitlesController } from './subtitles.controller';
import { SubtitlesService } from './subtitles.service';
import { SubtitleTracks } from './subtitleTracks';

@Module({
  imports: [DerivedModule, EnrichModule, LocationsModule, MediaModule],
  controllers: [SubtitlesController],
  providers: [
    EmbeddedSubtitles,
    ExternalSubtitles,
    SubtitlesService,
    SubtitleTracks,
  ],
  exports: [SubtitlesService, SubtitleTracks],
})
export class SubtitlesModule {}
