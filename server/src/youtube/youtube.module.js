import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { YoutubeMediaService } from './youtubeMedia.service';
import { YoutubeTypeService } from './youtubeType.service';
import { YtDlpService } from './ytDlp.service';

@Module({
  imports: [LiveModule, SubscriptionsModule],
  providers: [YoutubeMediaService, YoutubeTypeService, YtDlpService],
})
export class YoutubeModule {}
