import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { LiveModule } from '../live/live.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { GuideLoader } from './guide/guideLoader';
import { GuidesRepository } from './guide/guides.repository';
import { IptvController } from './iptv.controller';
import { IptvPlaylists } from './iptvPlaylists';
import { LineupRepository } from './lineup.repository';
import { LineupService } from './lineup.service';

@Module({
  imports: [ItemsModule, LiveModule, SubscriptionsModule],
  controllers: [IptvController],
  providers: [
    GuideLoader,
    GuidesRepository,
    IptvPlaylists,
    LineupRepository,
    LineupService,
  ],
})
export class IptvModule {}
