import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { LiveModule } from '../live/live.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { GuideLoaderService } from './guide/guideLoader.service';
import { GuidesRepository } from './guide/guides.repository';
import { IptvController } from './iptv.controller';
import { IptvPlaylistsService } from './iptvPlaylists.service';
import { IptvLineupRepository } from './iptvLineup.repository';
import { IptvLineupService } from './iptvLineup.service';

@Module({
  imports: [ItemsModule, LiveModule, SubscriptionsModule],
  controllers: [IptvController],
  providers: [
    GuideLoaderService,
    GuidesRepository,
    IptvPlaylistsService,
    IptvLineupRepository,
    IptvLineupService,
  ],
})
export class IptvModule {}
