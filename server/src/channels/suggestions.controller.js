import { Controller, Dependencies, Get } from '@nestjs/common';
import { ForOwner, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { SuggestionsService } from './suggestions.service';

@Controller('channels')
@Dependencies(SuggestionsService)
export class SuggestionsController {
  constructor(suggestions) {
    this.suggestions = suggestions;
  }

  @Get('suggestions')
  @ForOwner()
  @Args(Viewer())
  list(viewer) {
    return this.suggestions.list(viewer);
  }
}
