import {
  Controller,
  Dependencies,
  Get,
  Param,
  Post,
  Res,
} from '@nestjs/common';
import { ForConsole } from '../console/console.guard';
import { Args } from '../http/args';
import { BackupsService } from './backups.service';

/** A backup holds the server's key, so no phone gets one, not even an owner's. */
@Controller('backups')
@ForConsole()
@Dependencies(BackupsService)
export class BackupsController {
  constructor(backups) {
    this.backups = backups;
  }

  @Get()
  status() {
    return this.backups.status();
  }

  @Post()
  backUp() {
    return this.backups.backUp();
  }

  @Get(':name')
  @Args(Param('name'), Res())
  async download(name, response) {
    response.download(name, {
      root: await this.backups.folderOf(name),
      headers: { 'Cache-Control': 'no-store' },
    });
  }
}
