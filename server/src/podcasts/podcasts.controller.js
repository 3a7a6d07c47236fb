import {
  Body,
  Controller,
  Dependencies,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  directoryListing,
  directoryQuery,
  podcastDirectory,
} from '../../../contract/subscriptions';
import { ForOwner, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { Caller } from '../http/caller';
import { SubscriptionListService } from '../subscriptions/subscriptionList.service';
import { DirectoryService } from './directory.service';

@Controller('podcasts')
@Dependencies(DirectoryService, SubscriptionListService)
export class PodcastsController {
  constructor(directory, list) {
    this.directory = directory;
    this.list = list;
  }

  @Get('directory')
  @ForOwner()
  describeDirectory() {
    return this.directory.describe();
  }

  @Put('directory')
  @ForOwner()
  @Args(Caller(), Body({ schema: podcastDirectory }))
  chooseDirectory(caller, { url }) {
    return this.directory.choose(caller, url);
  }

  @Get('directory/search')
  @ForOwner()
  @Args(Query({ schema: directoryQuery }))
  search({ q }) {
    return this.directory.search(q);
  }

  @Post('directory/subscriptions')
  @ForOwner()
  @Args(Viewer(), Caller(), Body({ schema: directoryListing }))
  async subscribe(viewer, caller, { feedUrl }) {
    return this.list.one(
      viewer,
      await this.directory.subscribe(caller, feedUrl),
    );
  }
}
