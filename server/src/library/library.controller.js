import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import {
  kindQuery,
  libraryFilters,
  libraryQuery,
} from '../../../contract/library';
import { ForProfile, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { LibraryService } from './library.service';

@Controller('library')
@Dependencies(LibraryService)
export class LibraryController {
  constructor(library) {
    this.library = library;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: libraryQuery }))
  page(viewer, query) {
    return this.library.page(viewer, query);
  }

  @Get('facets')
  @ForProfile()
  @Args(Viewer(), Query({ schema: libraryFilters }))
  facets(viewer, filters) {
    return this.library.facets(viewer, filters);
  }

  @Get('hidden')
  @ForProfile()
  @Args(Viewer(), Query({ schema: kindQuery }))
  explainHidden(viewer, { kind }) {
    return this.library.explainHidden(viewer, kind);
  }
}
