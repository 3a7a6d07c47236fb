import {
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Put,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { z } from 'zod';
import {
  artworkQuery,
  artworkRole,
  frameChoice,
} from '../../../contract/artwork';
import { ForOwner, ForTicket, Ticket, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { ArtworkService } from './artwork.service';
import { ARTWORK_TICKET } from './artworkAddresses.service';
import { ArtworkChoicesService } from './artworkChoices.service';
import { readPicture } from './readPicture';
import { sendPicture } from './sendPicture';

const RoleParam = () => Param('role', { schema: artworkRole });

const CHOICE_SCHEMA = {
  oneOf: [
    { type: 'string', format: 'binary' },
    z.toJSONSchema(frameChoice, { target: 'openapi-3.0' }),
  ],
};

@Controller()
@Dependencies(ArtworkService, ArtworkChoicesService)
export class ArtworkController {
  constructor(artwork, choices) {
    this.artwork = artwork;
    this.choices = choices;
  }

  @Get('artwork/:ticket')
  @ForTicket(ARTWORK_TICKET)
  @Args(Ticket(), Query({ schema: artworkQuery }), Res())
  async show(ticket, { width }, response) {
    sendPicture(response, await this.artwork.picture(ticket, width));
  }

  @Get('items/:id/frames')
  @ForOwner()
  @Args(Viewer(), IdParam())
  listFrames(viewer, id) {
    return this.choices.listFrames(viewer, id);
  }

  @Put('items/:id/artwork/:role')
  @HttpCode(204)
  @ForOwner()
  @ApiConsumes('image/*', 'application/json')
  @ApiBody({ schema: CHOICE_SCHEMA })
  @Args(Viewer(), IdParam(), RoleParam(), Req())
  async choose(viewer, id, role, request) {
    await this.choices.choose(viewer, id, role, await readPicture(request));
  }

  @Delete('items/:id/artwork/:role')
  @HttpCode(204)
  @ForOwner()
  @Args(Viewer(), IdParam(), RoleParam())
  reset(viewer, id, role) {
    return this.choices.reset(viewer, id, role);
  }
}
