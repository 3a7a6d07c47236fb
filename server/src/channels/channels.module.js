import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { SearchModule } from '../search/search.module';
import { ChannelsController } from './channels.controller';
import { ChannelsRepository } from './channels.repository';
import { ChannelsService } from './channels.service';
import { EditorRepository } from './editor.repository';
import { EditorService } from './editor.service';
import { GuideService } from './guide.service';
import { LineupService } from './lineup.service';
import { ListingsService } from './listings.service';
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
    LineupService,
    ListingsService,
    SchedulesRepository,
  ],
})
export class ChannelsModule {}
