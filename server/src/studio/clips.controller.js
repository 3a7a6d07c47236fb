import {
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { clipsQuery } from '../../../contract/studio';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { ClipsService } from './clips.service';

@Controller('clips')
@Dependencies(ClipsService)
export class ClipsController {
  constructor(clips) {
    this.clips = clips;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: clipsQuery }))
  page(viewer, query) {
    return this.clips.page(viewer, query);
  }

  @Get(':id')
  @ForProfile()
  @Args(Viewer(), IdParam())
  describe(viewer, itemId) {
    return this.clips.describe(viewer, itemId);
  }

  @Post(':id/proxy')
  @ForProfile()
  @HttpCode(204)
  @Args(Viewer(), IdParam())
  develop(viewer, itemId) {
    return this.clips.develop(viewer, itemId);
  }
}
