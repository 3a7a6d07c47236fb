import {
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import { ForOwner } from '../access/marks';
import { NeedsHome } from '../access/needsHome';
import { Args, IdParam } from '../http/args';
import { Caller } from '../http/caller';
import { asToldTo } from '../locations/describeLocation';
import { RemovedSourcesService } from './removed.service';

@Controller('removed-sources')
@Dependencies(RemovedSourcesService)
export class RemovedSourcesController {
  constructor(removed) {
    this.removed = removed;
  }

  @Get()
  @ForOwner()
  @Args(Caller())
  async list(caller) {
    const sources = await this.removed.list();
    return sources.map(source => asToldTo(caller, source));
  }

  @Post(':id/restore')
  @HttpCode(200)
  @ForOwner()
  @NeedsHome()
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
