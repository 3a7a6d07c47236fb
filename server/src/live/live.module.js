import { Module } from '@nestjs/common';
import { PlaybackModule } from '../playback/playback.module';
import { StreamingModule } from '../streaming/streaming.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { LiveController } from './live.controller';
import { LiveSessionsService } from './liveSessions.service';
import { LiveStreamsService } from './liveStreams.service';
import { ReceiverService } from './receiver.service';

@Module({
  imports: [PlaybackModule, StreamingModule, SubscriptionsModule],
  controllers: [LiveController],
  providers: [LiveSessionsService, LiveStreamsService, ReceiverService],
  exports: [LiveStreamsService, ReceiverService],
})
export class LiveModule {}
