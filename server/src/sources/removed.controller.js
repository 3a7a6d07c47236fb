import {
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import { ForOwner } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { RemovedSourcesService } from './removed.service';

@Controller('removed-sources')
@Dependencies(RemovedSourcesService)
export class RemovedSourcesController {
  constructor(removed) {
    this.removed = removed;
  }

  @Get()
  @ForOwner()
  list() {
    return this.removed.list();
  }

  @Post(':id/restore')
  @HttpCode(200)
  @ForOwner()
  @Args(IdParam())
  restore(id) {
    return this.removed.restore(id);
  }

  @Delete(':id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  erase(id) {
    return this.removed.erase(id);
  }
}
