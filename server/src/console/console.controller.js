import {
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import { z } from 'zod';
import { artworkQuery } from '../../../contract/artwork';
import { searchQuery } from '../../../contract/library';
import { newInvitation } from '../../../contract/pairing';
import { Viewer } from '../access/marks';
import { sendPicture } from '../artwork/sendPicture';
import { Args, IdParam } from '../http/args';
import { ForConsole } from '../access/console.guard';
import { ConsoleService } from './console.service';
import { PicturedItemsService } from './picturedItems.service';

const RevisionParam = () =>
  Param('revision', {
    schema: z.string().regex(/^[\w-]{1,100}$/, 'That is not a known picture.'),
  });

/** What only the console asks for. The rest of its routes are the API's. */
@Controller()
@ForConsole()
@Dependencies(ConsoleService, PicturedItemsService)
export class ConsoleController {
  constructor(service, items) {
    this.service = service;
    this.items = items;
  }

  @Get('overview')
  overview() {
    return this.service.overview();
  }

  @Post('invitations')
  @Args(Body({ schema: newInvitation.prefault({}) }))
  invite(choices) {
    return this.service.invite(choices);
  }

  @Get('now-playing')
  @Args(Viewer())
  nowPlaying(viewer) {
    return this.service.nowPlaying(viewer);
  }

  @Get('items')
  @Args(Viewer(), Query({ schema: searchQuery }))
  findItems(viewer, query) {
    return this.items.find(viewer, query);
  }

  @Get('items/:id')
  @Args(Viewer(), IdParam())
  item(viewer, id) {
    return this.items.get(viewer, id);
  }

  @Get('items/:id/pictures/:revision')
  @Args(
    Viewer(),
    IdParam(),
    RevisionParam(),
    Query({ schema: artworkQuery }),
    Res(),
  )
  async picture(viewer, id, revision, { width }, response) {
    sendPicture(
      response,
      await this.items.picture(viewer, id, revision, width),
    );
  }
}
