import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { suggestionsQuery } from '../../../contract/readyMadeChannels';
import { ForOwner, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { SuggestionsService } from './suggestions.service';
import { allTimeZones } from './timeZones';

@Controller('channels')
@Dependencies(SuggestionsService)
export class SuggestionsController {
  constructor(suggestions) {
    this.suggestions = suggestions;
  }

  @Get('suggestions')
  @ForOwner()
  @Args(Viewer(), Query({ schema: suggestionsQuery }))
  list(viewer, query) {
    return this.suggestions.list(viewer, query);
  }

  @Get('time-zones')
  @ForOwner()
  timeZones() {
    return allTimeZones();
  }
}
