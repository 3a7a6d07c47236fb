import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { itemQuery } from '../../../contract/subscriptions';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { ItemsService } from './items.service';

@Controller()
@Dependencies(ItemsService)
export class ItemsController {
  constructor(items) {
    this.items = items;
  }

  @Get('items/:id')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: itemQuery }))
  inFull(viewer, id, query) {
    return this.items.inFull(viewer, id, query);
  }
}
