import { Module } from '@nestjs/common';
import { LocationsModule } from '../locations/locations.module';
import { EncoderChoiceService } from './encode/encoderChoice.service';
import { KeyframesService } from './keyframes/keyframes.service';
import { SegmentCacheService } from './segmentCache.service';
import { SegmentMakerService } from './segmentMaker.service';
import { StreamSessionsService } from './streamSessions.service';
import { StreamsService } from './streams.service';

@Module({
  imports: [LocationsModule],
  providers: [
    EncoderChoiceService,
    KeyframesService,
    SegmentCacheService,
    SegmentMakerService,
    StreamSessionsService,
    StreamsService,
  ],
  exports: [
    EncoderChoiceService,
    SegmentMakerService,
    StreamSessionsService,
    StreamsService,
  ],
})
export class StreamingModule {}
