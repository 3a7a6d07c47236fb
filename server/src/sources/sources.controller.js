import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { pageQuery } from '../../../contract/fields';
import {
  connectionTest,
  folderQuery,
  newSource,
  sourceChanges,
} from '../../../contract/sources';
import { ForOwner } from '../access/marks';
import { NeedsHome } from '../access/needsHome';
import { Args, IdParam } from '../http/args';
import { Caller } from '../http/caller';
import { asToldTo } from '../locations/describeLocation';
import { FoldersService } from './folders.service';
import { SourcesService } from './sources.service';

@Controller()
@Dependencies(SourcesService, FoldersService)
export class SourcesController {
  constructor(sources, folders) {
    this.sources = sources;
    this.folders = folders;
  }

  @Get('sources')
  @ForOwner()
  @Args(Caller())
  async list(caller) {
    const sources = await this.sources.list();
    return sources.map(source => asToldTo(caller, source));
  }

  @Post('sources')
  @ForOwner()
  @NeedsHome()
  @Args(Body({ schema: newSource }))
  add(fields) {
    return this.sources.add(fields);
  }

  @Post('sources/connection-test')
  @HttpCode(200)
  @ForOwner()
  @NeedsHome()
  @Args(Body({ schema: connectionTest }))
  testConnection(fields) {
    return this.sources.testConnection(fields);
  }

  @Get('sources/:id')
  @ForOwner()
  @Args(Caller(), IdParam())
  async get(caller, id) {
    return asToldTo(caller, await this.sources.get(id));
  }

  @Patch('sources/:id')
  @ForOwner()
  @NeedsHome()
  @Args(IdParam(), Body({ schema: sourceChanges }))
  change(id, changes) {
    return this.sources.change(id, changes);
  }

  @Delete('sources/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  remove(id) {
    return this.sources.remove(id);
  }

  @Post('sources/:id/scan')
  @HttpCode(200)
  @ForOwner()
  @Args(Caller(), IdParam())
  async scan(caller, id) {
    return asToldTo(caller, await this.sources.scan(id));
  }

  @Get('sources/:id/problems')
  @ForOwner()
  @Args(IdParam(), Query({ schema: pageQuery }))
  problems(id, page) {
    return this.sources.problems(id, page);
  }

  @Get('folders')
  @ForOwner()
  @NeedsHome()
  @Args(Query({ schema: folderQuery }))
  browse({ path, withHidden }) {
    return this.folders.browse(path, { withHidden });
  }
}
