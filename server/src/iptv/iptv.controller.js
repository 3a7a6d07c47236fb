import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { guideWindow } from '../../../contract/channels';
import {
  lineupGuideQuery,
  lineupPageQuery,
  lineupQuery,
} from '../../../contract/iptv';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { IptvLineupService } from './iptvLineup.service';

@Controller('iptv')
@Dependencies(IptvLineupService)
export class IptvController {
  constructor(lineup) {
    this.lineup = lineup;
  }

  @Get('groups')
  @ForProfile()
  @Args(Viewer())
  groups(viewer) {
    return this.lineup.groups(viewer);
  }

  @Get('guide')
  @ForProfile()
  @Args(Viewer(), Query({ schema: lineupGuideQuery }))
  grid(viewer, query) {
    return this.lineup.grid(viewer, query);
  }

  @Get('channels')
  @ForProfile()
  @Args(Viewer(), Query({ schema: lineupPageQuery }))
  onNow(viewer, query) {
    return this.lineup.onNow(viewer, query);
  }

  @Get('channels/:id/airing')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: lineupQuery }))
  airing(viewer, id, query) {
    return this.lineup.airing(viewer, id, query);
  }

  @Get('channels/:id/guide')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: guideWindow }))
  guideOf(viewer, id, query) {
    return this.lineup.guideOf(viewer, id, query);
  }
}
