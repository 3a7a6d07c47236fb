import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  airingQuery,
  channelChanges,
  channelFields,
  channelPlan,
  choicesQuery,
  guideQuery,
  guideWindow,
} from '../../../contract/channels';
import { pageQuery } from '../../../contract/fields';
import { ForOwner, ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { ChannelsService } from './channels.service';
import { EditorService } from './editor.service';
import { GuideService } from './guide.service';
import { PreviewService } from './preview.service';

// Routes match in order, so the named ones stand before those with an id.
@Controller('channels')
@Dependencies(ChannelsService, GuideService, EditorService, PreviewService)
export class ChannelsController {
  constructor(channels, guide, editor, previews) {
    this.channels = channels;
    this.guide = guide;
    this.editor = editor;
    this.previews = previews;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: pageQuery }))
  onNow(viewer, query) {
    return this.guide.onNow(viewer, query);
  }

  @Post()
  @ForOwner()
  @Args(Body({ schema: channelFields }))
  create(fields) {
    return this.channels.create(fields);
  }

  @Get('guide')
  @ForProfile()
  @Args(Viewer(), Query({ schema: guideQuery }))
  grid(viewer, query) {
    return this.guide.grid(viewer, query);
  }

  @Get('revision')
  @ForProfile()
  revision() {
    return this.guide.revision();
  }

  @Get('choices')
  @ForOwner()
  @Args(Viewer(), Query({ schema: choicesQuery }))
  choices(viewer, query) {
    return this.editor.choices(viewer, query);
  }

  @Post('preview')
  @HttpCode(200)
  @ForOwner()
  @Args(Viewer(), Body({ schema: channelPlan }))
  preview(viewer, fields) {
    return this.previews.of(viewer, fields);
  }

  @Get(':id')
  @ForProfile()
  @Args(Viewer(), IdParam())
  describe(viewer, id) {
    return this.editor.describe(viewer, id);
  }

  @Put(':id')
  @ForOwner()
  @Args(IdParam(), Body({ schema: channelFields }))
  replace(id, fields) {
    return this.channels.change(id, fields);
  }

  @Patch(':id')
  @ForOwner()
  @Args(IdParam(), Body({ schema: channelChanges }))
  change(id, changes) {
    return this.channels.change(id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  remove(id) {
    return this.channels.remove(id);
  }

  @Get(':id/guide')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: guideWindow }))
  guideOf(viewer, id, query) {
    return this.guide.ofChannel(viewer, id, query);
  }

  @Get(':id/airing')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: airingQuery }))
  airing(viewer, id, query) {
    return this.guide.airing(viewer, id, query);
  }
}
