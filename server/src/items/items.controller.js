import {
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { itemLookup } from '../../../contract/playlists';
import { itemQuery } from '../../../contract/subscriptions';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { ItemsService } from './items.service';
import { ItemSummariesService } from './itemSummaries.service';

@Controller()
@Dependencies(ItemsService, ItemSummariesService)
export class ItemsController {
  constructor(items, summaries) {
    this.items = items;
    this.summaries = summaries;
  }

  @Get('items/:id')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: itemQuery }))
  inFull(viewer, id, query) {
    return this.items.inFull(viewer, id, query);
  }

  /** Turns a stretch of a playlist's ids, too many for an address, into list items. */
  @Post('items/lookup')
  @HttpCode(200)
  @ForProfile()
  @Args(Viewer(), Body({ schema: itemLookup }))
  lookUp(viewer, { itemIds }) {
    return this.summaries.byIds(viewer, itemIds);
  }
}
