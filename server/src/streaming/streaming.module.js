import { Module } from '@nestjs/common';
import { LocationsModule } from '../locations/locations.module';
import { EncoderChoice } from './encode/encoderChoice';
import { Keyframes } from './keyframes/keyframes';
import { SegmentCache } from './segmentCache';
import { SegmentMaker } from './segmentMaker';
import { Sessions } from './sessions';
import { Streams } from './streams';

@Module({
  imports: [LocationsModule],
  providers: [
    EncoderChoice,
    Keyframes,
    SegmentCache,
    SegmentMaker,
    Sessions,
    Streams,
  ],
  exports: [EncoderChoice, SegmentMaker, Sessions, Streams],
})
export class StreamingModule {}
