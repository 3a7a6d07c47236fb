import { Controller, Dependencies, Get, Post, Query } from '@nestjs/common';
import { pageQuery } from '../../../../contract/fields';
import { ForProfile, Viewer } from '../../access/marks';
import { Args, IdParam } from '../../http/args';
import { ImportService } from './import.service';

@Controller('playlist-files')
@Dependencies(ImportService)
export class ImportController {
  constructor(files) {
    this.files = files;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: pageQuery }))
  page(viewer, query) {
    return this.files.page(viewer, query);
  }

  @Post(':id/import')
  @ForProfile()
  @Args(Viewer(), IdParam())
  import(viewer, id) {
    return this.files.import(viewer, id);
  }
}
