import { Controller, Dependencies, Get, Header } from '@nestjs/common';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { StationsService } from './stations.service';

@Controller('radio')
@Dependencies(StationsService)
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
