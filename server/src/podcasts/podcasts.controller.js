import {
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  directoryListing,
  directoryQuery,
  opmlImport,
  podcastDirectory,
} from '../../../contract/subscriptions';
import { ForOwner, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { SubscriptionList } from '../subscriptions/subscriptionList';
import { DirectoryService } from './directory.service';
import { OpmlImport } from './opmlImport';

@Controller('podcasts')
@Dependencies(DirectoryService, OpmlImport, SubscriptionList)
export class PodcastsController {
  constructor(directory, opml, list) {
    this.directory = directory;
    this.opml = opml;
    this.list = list;
  }

  @Get('directory')
  @ForOwner()
  describeDirectory() {
    return this.directory.describe();
  }

  @Put('directory')
  @ForOwner()
  @Args(Body({ schema: podcastDirectory }))
  chooseDirectory({ url }) {
    return this.directory.choose(url);
  }

  @Get('directory/search')
  @ForOwner()
  @Args(Query({ schema: directoryQuery }))
  search({ q }) {
    return this.directory.search(q);
  }

  @Post('directory/subscriptions')
  @ForOwner()
  @Args(Viewer(), Body({ schema: directoryListing }))
  async subscribe(viewer, { feedUrl }) {
    const { id } = await this.directory.subscribe(feedUrl);
    return this.list.one(viewer, id);
  }

  @Post('import')
  @HttpCode(200)
  @ForOwner()
  @Args(Body({ schema: opmlImport }))
  import({ opml }) {
    return this.opml.fromTextOrAddress(opml);
  }
}
