import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { episodesQuery } from '../../../contract/subscriptions';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { EpisodesService } from './episodes.service';

@Controller()
@Dependencies(EpisodesService)
export class EpisodesController {
  constructor(episodes) {
    this.episodes = episodes;
  }

  @Get('items/:id/episodes')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: episodesQuery }))
  page(viewer, id, query) {
    return this.episodes.page(viewer, id, query);
  }
}
