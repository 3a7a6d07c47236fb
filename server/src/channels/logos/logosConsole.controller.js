import { Controller, Dependencies, Get, Param, Res } from '@nestjs/common';
import { ForConsole } from '../../access/console.guard';
import { sendPicture } from '../../artwork/sendPicture';
import { Args, IdParam } from '../../http/args';
import { LogosService, revisionOf } from './logos.service';

const present = ({ logo, ...channel }) => ({
  ...channel,
  logoUrl: logo && `/api/channels/${channel.id}/logo/${revisionOf(logo)}`,
});

/** The API's addresses are signed for a device, so the console has its own. */
@Controller('channels')
@ForConsole()
@Dependencies(LogosService)
export class LogosConsoleController {
  constructor(logos) {
    this.logos = logos;
  }

  @Get()
  async all() {
    return (await this.logos.all()).map(present);
  }

  @Get(':id/logo/:revision')
  @Args(IdParam(), Param('revision'), Res())
  async show(id, revision, response) {
    sendPicture(response, { bytes: await this.logos.pictureOf(id, revision) });
  }
}
