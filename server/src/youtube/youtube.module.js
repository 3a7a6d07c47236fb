import { Module } from '@nestjs/common';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { YoutubeMedia } from './youtubeMedia';
import { YoutubeType } from './youtubeType';
import { YtDlp } from './ytDlp';

@Module({
  imports: [SubscriptionsModule],
  providers: [YoutubeMedia, YoutubeType, YtDlp],
})
export class YoutubeModule {}
