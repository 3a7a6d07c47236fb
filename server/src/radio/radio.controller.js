import { Controller, Dependencies, Get, Header } from '@nestjs/common';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { Stations } from './stations';

@Controller('radio')
@Dependencies(Stations)
export class RadioController {
  constructor(stations) {
    this.stations = stations;
  }

  @Get(':id/song')
  @Header('Cache-Control', 'no-store')
  @ForProfile()
  @Args(Viewer(), IdParam())
  song(viewer, id) {
    return this.stations.song(viewer, id);
  }
}
