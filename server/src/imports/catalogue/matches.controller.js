import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Put,
  Query,
} from '@nestjs/common';
import { matchPick, workSearch } from '../../../../contract/catalogue';
import { pageQuery } from '../../../../contract/fields';
import { ForOwner, ForProfile, Viewer } from '../../access/marks';
import { Args, IdParam } from '../../http/args';
import { MatchPicksService } from './matchPicks.service';
import { WorksService } from './works.service';

@Controller()
@Dependencies(MatchPicksService, WorksService)
export class MatchesController {
  constructor(picks, works) {
    this.picks = picks;
    this.works = works;
  }

  @Get('doubtful-matches')
  @ForOwner()
  @Args(Viewer(), Query({ schema: pageQuery }))
  listDoubtful(viewer, query) {
    return this.picks.listDoubtful(viewer, query);
  }

  @Get('catalogue')
  @ForProfile()
  describeUse() {
    return this.picks.describeUse();
  }

  @Get('catalogue/works')
  @ForOwner()
  @Args(Query({ schema: workSearch }))
  search({ q }) {
    return this.works.search(q);
  }

  @Get('items/:id/match')
  @ForOwner()
  @Args(Viewer(), IdParam())
  describe(viewer, id) {
    return this.picks.describe(viewer, id);
  }

  @Put('items/:id/match')
  @HttpCode(204)
  @ForOwner()
  @Args(Viewer(), IdParam(), Body({ schema: matchPick }))
  pick(viewer, id, { workId }) {
    return this.picks.pick(viewer, id, workId);
  }

  @Delete('items/:id/match')
  @HttpCode(204)
  @ForOwner()
  @Args(Viewer(), IdParam())
  forgetPick(viewer, id) {
    return this.picks.forgetPick(viewer, id);
  }
}
