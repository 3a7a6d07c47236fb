import { Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { limitsPreview, titlesPreview } from '../../../contract/profiles';
import { ForOwnersQuestion, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { LimitsPreviewService } from './limitsPreview.service';

/** These change nothing. They take POST since the limits may not fit in an address. */
@Controller('limits-preview')
@Dependencies(LimitsPreviewService)
export class LimitsPreviewController {
  constructor(preview) {
    this.preview = preview;
  }

  @Post()
  @HttpCode(200)
  @ForOwnersQuestion()
  @Args(Viewer(), Body({ schema: limitsPreview }))
  count(viewer, limits) {
    return this.preview.count(viewer, limits);
  }

  @Post('titles')
  @HttpCode(200)
  @ForOwnersQuestion()
  @Args(Viewer(), Body({ schema: titlesPreview }))
  titles(viewer, request) {
    return this.preview.titles(viewer, request);
  }
}
