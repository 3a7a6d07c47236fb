import {
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Put,
} from '@nestjs/common';
import { progressReport } from '../../../contract/viewing';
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
  @Args(Viewer(), IdParam(), Body({ schema: progressReport }))
  handIn(viewer, profileId, report) {
    return this.progress.handIn(viewer, profileId, report);
  }

  @Delete('progress/:itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'))
  dismiss(viewer, itemId) {
    return this.progress.dismiss(viewer, itemId);
  }

  @Put('watched/:itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'))
  markWatched(viewer, itemId) {
    return this.progress.markWatched(viewer, itemId);
  }

  @Delete('watched/:itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'))
  markUnwatched(viewer, itemId) {
    return this.progress.markUnwatched(viewer, itemId);
  }
}
