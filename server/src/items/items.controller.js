import { Controller, Dependencies, Get } from '@nestjs/common';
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
  @Args(Viewer(), IdParam())
  inFull(viewer, id) {
    return this.items.inFull(viewer, id);
  }
}
