import { Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { PreviewsModule } from '../previews/previews.module';
import { StreamingModule } from '../streaming/streaming.module';
import { SubtitlesModule } from '../subtitles/subtitles.module';
import { DeliveryController } from './delivery.controller';
import { DeliveryService } from './delivery.service';
import { NowPlayingService } from './nowPlaying.service';
import { NowPlayingRepository } from './nowPlaying.repository';
import { PlaybackController } from './playback.controller';
import { PlaybackService } from './playback.service';
import { ViewingAidsService } from './viewingAids.service';

@Module({
  imports: [
    EnrichModule,
    LocationsModule,
    MediaModule,
    PreviewsModule,
    StreamingModule,
    SubtitlesModule,
  ],
  controllers: [PlaybackController, DeliveryController],
  providers: [
    DeliveryService,
    NowPlayingService,
    NowPlayingRepository,
    PlaybackService,
    ViewingAidsService,
  ],
  exports: [NowPlayingService, PlaybackService],
})
export class PlaybackModule {}
