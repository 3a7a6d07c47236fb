import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { YoutubeMedia } from './youtubeMedia';
import { YoutubeType } from './youtubeType';
import { YtDlp } from './ytDlp';

@Module({
  imports: [LiveModule, SubscriptionsModule],
  providers: [YoutubeMedia, YoutubeType, YtDlp],
})
export class YoutubeModule {}
