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
  importChanges,
  importPlacesQuery,
  importRun,
  newImport,
} from '../../../contract/imports';
import { ForOwner, Viewer } from '../access/marks';
import { NeedsHome } from '../access/needsHome';
import { Args, IdParam } from '../http/args';
import { Caller } from '../http/caller';
import { ImportPlacesService } from './importPlaces.service';
import { ImportsService } from './imports.service';

const ASK_AT_HOME = 'It could not be read. Look again at home for the cause.';

/** A caller that is away is told no path on this computer, and a problem may name one. */
const asToldTo = (caller, found) =>
  caller.isAtHome
    ? found
    : { ...found, path: '', problem: found.problem && ASK_AT_HOME };

@Controller()
@Dependencies(ImportsService, ImportPlacesService)
export class ImportsController {
  constructor(imports, places) {
    this.imports = imports;
    this.places = places;
  }

  @Get('missing-details')
  @ForOwner()
  @Args(Viewer())
  countWithoutDetails(viewer) {
    return this.imports.countWithoutDetails(viewer);
  }

  @Get('import-places')
  @ForOwner()
  @NeedsHome()
  @Args(Query({ schema: importPlacesQuery }))
  listPlaces({ path }) {
    return this.places.list(path);
  }

  @Get('imports')
  @ForOwner()
  @Args(Caller())
  async list(caller) {
    const imports = await this.imports.list();
    return imports.map(found => asToldTo(caller, found));
  }

  @Post('imports')
  @ForOwner()
  @NeedsHome()
  @Args(Body({ schema: newImport }))
  add({ path }) {
    return this.imports.add(path);
  }

  @Get('imports/:id')
  @ForOwner()
  @Args(Caller(), IdParam())
  async describe(caller, id) {
    return asToldTo(caller, await this.imports.describe(id));
  }

  @Get('imports/:id/unmatched')
  @ForOwner()
  @NeedsHome()
  @Args(IdParam(), Query({ schema: pageQuery }))
  unmatched(id, query) {
    return this.imports.unmatched(id, query);
  }

  @Post('imports/:id/run')
  @HttpCode(200)
  @ForOwner()
  @Args(Caller(), Viewer(), IdParam(), Body({ schema: importRun }))
  async run(caller, viewer, id, choices) {
    return asToldTo(caller, await this.imports.run(viewer, id, choices));
  }

  @Patch('imports/:id')
  @ForOwner()
  @Args(Caller(), IdParam(), Body({ schema: importChanges }))
  async change(caller, id, changes) {
    return asToldTo(caller, await this.imports.change(id, changes));
  }

  @Delete('imports/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  takeBack(id) {
    return this.imports.takeBack(id);
  }
}
