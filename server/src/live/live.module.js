import { Module } from '@nestjs/common';
import { PlaybackModule } from '../playback/playback.module';
import { StreamingModule } from '../streaming/streaming.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { LiveController } from './live.controller';
import { LiveSessions } from './liveSessions';
import { LiveStreams } from './liveStreams';
import { Receiver } from './receiver';

@Module({
  imports: [PlaybackModule, StreamingModule, SubscriptionsModule],
  controllers: [LiveController],
  providers: [LiveSessions, LiveStreams, Receiver],
  exports: [LiveStreams, Receiver],
})
export class LiveModule {}
