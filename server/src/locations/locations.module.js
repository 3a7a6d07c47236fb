import { Module } from '@nestjs/common';
import { Locations } from './locations';
import { LocationsRepository } from './locations.repository';

@Module({
  providers: [Locations, LocationsRepository],
  exports: [Locations],
})
export class LocationsModule {}
