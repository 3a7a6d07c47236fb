import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { personQuery, searchQuery } from '../../../contract/library';
import { ForProfile, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { PeopleService } from './people.service';
import { SearchService } from './search.service';

@Controller()
@Dependencies(SearchService, PeopleService)
export class SearchController {
  constructor(search, people) {
    this.search = search;
    this.people = people;
  }

  @Get('search')
  @ForProfile()
  @Args(Viewer(), Query({ schema: searchQuery }))
  find(viewer, query) {
    return this.search.search(viewer, query);
  }

  @Get('people')
  @ForProfile()
  @Args(Viewer(), Query({ schema: personQuery }))
  person(viewer, { name }) {
    return this.people.find(viewer, name);
  }
}
