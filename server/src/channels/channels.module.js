import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { SearchModule } from '../search/search.module';
import { AudienceRepository } from './audience.repository';
import { AudienceService } from './audience.service';
import { ChannelsController } from './channels.controller';
import { ChannelsRepository } from './channels.repository';
import { ChannelsService } from './channels.service';
import { EditorRepository } from './editor.repository';
import { EditorService } from './editor.service';
import { GuideService } from './guide.service';
import { LibraryChangesRepository } from './libraryChanges.repository';
import { LineupService } from './lineup.service';
import { ListingsService } from './listings.service';
import { LogosController } from './logos/logos.controller';
import { LogosModule } from './logos/logos.module';
import { PlanningService } from './planning.service';
import { PoolsRepository } from './pools.repository';
import { PreviewService } from './preview.service';
import { SchedulesRepository } from './schedules.repository';
import { SuggestionsController } from './suggestions.controller';
import { SuggestionsRepository } from './suggestions.repository';
import { SuggestionsService } from './suggestions.service';
import { UpkeepService } from './upkeep.service';

@Module({
  imports: [ItemsModule, LogosModule, SearchModule],
  // Routes match in order, so the named ones stand before those with an id.
  controllers: [SuggestionsController, ChannelsController, LogosController],
  providers: [
    AudienceRepository,
    AudienceService,
    ChannelsRepository,
    ChannelsService,
    EditorRepository,
    EditorService,
    GuideService,
    LibraryChangesRepository,
    LineupService,
    ListingsService,
    PlanningService,
    PoolsRepository,
    PreviewService,
    SchedulesRepository,
    SuggestionsRepository,
    SuggestionsService,
    UpkeepService,
  ],
})
export class ChannelsModule {}
