import { Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { itemLookup } from '../../../contract/playlists';
import { ForProfile, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { ItemSummaries } from '../items/itemSummaries';

/** Turns a stretch of a playlist's ids, too many for an address, into list items. */
@Controller('items')
@Dependencies(ItemSummaries)
export class LookupController {
  constructor(summaries) {
    this.summaries = summaries;
  }

  @Post('lookup')
  @HttpCode(200)
  @ForProfile()
  @Args(Viewer(), Body({ schema: itemLookup }))
  lookUp(viewer, { itemIds }) {
    return this.summaries.byIds(viewer, itemIds);
  }
}
