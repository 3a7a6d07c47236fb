import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { pageQuery } from '../../../contract/fields';
import { historyEntry } from '../../../contract/history';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { HistoryService } from './history.service';

@Controller('history')
@Dependencies(HistoryService)
export class HistoryController {
  constructor(history) {
    this.history = history;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: pageQuery }))
  page(viewer, query) {
    return this.history.page(viewer, query);
  }

  @Post()
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), Body({ schema: historyEntry }))
  add(viewer, entry) {
    return this.history.add(viewer, entry);
  }

  @Delete(':id')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam())
  remove(viewer, id) {
    return this.history.remove(viewer, id);
  }

  @Delete()
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer())
  clear(viewer) {
    return this.history.clear(viewer);
  }
}
