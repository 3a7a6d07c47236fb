import { Module } from '@nestjs/common';
import { GatewayModule } from '../gateway/gateway.module';
import { Locations } from './locations';
import { LocationsRepository } from './locations.repository';
import { Logins } from './logins';

@Module({
  imports: [GatewayModule],
  providers: [Locations, LocationsRepository, Logins],
  exports: [Locations, Logins],
})
export class LocationsModule {}
