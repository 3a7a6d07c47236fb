import path from 'node:path';
import { finished } from 'node:stream';
import {
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
  Res,
} from '@nestjs/common';
import { z } from 'zod';
import { ForConsole } from '../access/console.guard';
import { Args } from '../http/args';
import { BackupOffersService } from './backupOffers.service';
import { BackupsService } from './backups.service';
import { FolderChoiceService } from './folderChoice.service';
import { RestorerService } from './restorer.service';

const PATH_RULE = "Enter the folder's path, on one line.";

const chosenFolder = z.object({
  path: z.string(PATH_RULE).regex(/^\P{Cc}{1,4096}$/u, PATH_RULE),
});

/** A backup holds the server's key, so no phone gets one, not even an owner's. */
@Controller('backups')
@ForConsole()
@Dependencies(
  BackupsService,
  BackupOffersService,
  FolderChoiceService,
  RestorerService,
)
export class BackupsController {
  constructor(backups, offers, folderChoice, restorer) {
    this.backups = backups;
    this.offers = offers;
    this.folderChoice = folderChoice;
    this.restorer = restorer;
  }

  @Get()
  async status() {
    return { ...(await this.offers.status()), ...this.restorer.status() };
  }

  @Post()
  backUp() {
    return this.backups.backUp();
  }

  @Get('reminders')
  reminders() {
    return this.offers.reminders();
  }

  @Get('suggestions')
  suggestFolders() {
    return this.folderChoice.suggestions();
  }

  @Put('folder')
  @HttpCode(204)
  @Args(Body({ schema: chosenFolder }))
  chooseFolder(folder) {
    return this.folderChoice.choose(folder.path);
  }

  @Get(':name')
  @Args(Param('name'), Res())
  async download(name, response) {
    const { file } = await this.offers.find(name);
    response.download(name, {
      root: path.dirname(file),
      headers: { 'Cache-Control': 'no-store' },
    });
  }

  /** It answers first, since the console stops too. `GET /backups` tells how it went. */
  @Post(':name/restore')
  @Args(Param('name'), Res())
  async restore(name, response) {
    finished(response, await this.restorer.prepare(name));
    response.status(202).json({ name });
  }
}
