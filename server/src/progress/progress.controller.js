import {
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Param,
  Put,
  Query,
} from '@nestjs/common';
import {
  handedInAct,
  markId,
  markQuery,
  progressReport,
} from '../../../contract/viewing';
import { ForDevice, ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { ProgressService } from './progress.service';

@Controller()
@Dependencies(ProgressService)
export class ProgressController {
  constructor(progress) {
    this.progress = progress;
  }

  @Put('progress')
  @ForProfile()
  @Args(Viewer(), Body({ schema: progressReport }))
  report(viewer, report) {
    return this.progress.report(viewer, report);
  }

  @Put('profiles/:id/progress')
  @HttpCode(204)
  @ForDevice()
  @Args(Viewer(), IdParam(), Body({ schema: handedInAct }))
  handIn(viewer, profileId, act) {
    return this.progress.handIn(viewer, profileId, act);
  }

  @Delete('progress/:itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'), Query({ schema: markQuery }))
  dismiss(viewer, itemId, query) {
    return this.progress.mark(viewer, { ...query, itemId, type: 'dismissed' });
  }

  @Put('watched/:itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'), Query({ schema: markQuery }))
  markWatched(viewer, itemId, query) {
    return this.progress.mark(viewer, { ...query, itemId, type: 'watched' });
  }

  @Delete('watched/:itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'), Query({ schema: markQuery }))
  markUnwatched(viewer, itemId, query) {
    return this.progress.mark(viewer, { ...query, itemId, type: 'unwatched' });
  }

  @Delete('progress/:itemId/marks/:markId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'), Param('markId', { schema: markId }))
  undoMark(viewer, itemId, id) {
    return this.progress.mark(viewer, { markId: id, itemId, type: 'undone' });
  }
}
