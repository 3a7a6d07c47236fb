import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { SearchModule } from '../search/search.module';
import { ChannelsController } from './channels.controller';
import { ChannelsRepository } from './channels.repository';
import { ChannelsService } from './channels.service';
import { EditorRepository } from './editor.repository';
import { EditorService } from './editor.service';
import { GuideService } from './guide.service';
import { Lineup } from './lineup';
import { Listings } from './listings';
import { SchedulesRepository } from './schedules.repository';

@Module({
  imports: [ItemsModule, SearchModule],
  controllers: [ChannelsController],
  providers: [
    ChannelsRepository,
    ChannelsService,
    EditorRepository,
    EditorService,
    GuideService,
    Lineup,
    Listings,
    SchedulesRepository,
  ],
})
export class ChannelsModule {}
