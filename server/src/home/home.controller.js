import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { homeQuery } from '../../../contract/library';
import { ForProfile, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { HomeService } from './home.service';

@Controller('home')
@Dependencies(HomeService)
export class HomeController {
  constructor(home) {
    this.home = home;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: homeQuery }))
  rows(viewer, { today }) {
    return this.home.forViewer(viewer, today);
  }
}
