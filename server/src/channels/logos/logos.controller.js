import {
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Put,
  Req,
  Res,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { ForOwner, ForTicket, Ticket, Viewer } from '../../access/marks';
import { readPicture } from '../../artwork/readPicture';
import { sendPicture } from '../../artwork/sendPicture';
import { Args, IdParam } from '../../http/args';
import { LineupService } from '../lineup.service';
import { LOGO_TICKET, LogosService } from './logos.service';

/** A symbol or an item's picture is chosen with the rest of a channel, as its `logo`. */
@Controller()
@Dependencies(LogosService, LineupService)
export class LogosController {
  constructor(logos, lineup) {
    this.logos = logos;
    this.lineup = lineup;
  }

  @Get('channel-logos/:ticket')
  @ForTicket(LOGO_TICKET, { hasItem: false })
  @Args(Viewer(), Ticket(), Res())
  async show(viewer, { channelId, revision }, response) {
    await this.lineup.require(viewer, channelId);
    const bytes = await this.logos.pictureOf(channelId, revision);
    sendPicture(response, { bytes });
  }

  @Put('channels/:id/logo')
  @HttpCode(204)
  @ForOwner()
  @ApiConsumes('image/*')
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  @Args(IdParam(), Req())
  async upload(id, request) {
    await this.logos.upload(id, await readPicture(request));
  }

  @Delete('channels/:id/logo')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  remove(id) {
    return this.logos.remove(id);
  }
}
