import { Module } from '@nestjs/common';
import { GatewayModule } from '../gateway/gateway.module';
import { LocationsService } from './locations.service';
import { LocationsRepository } from './locations.repository';
import { LoginsService } from './logins.service';

@Module({
  imports: [GatewayModule],
  providers: [LocationsService, LocationsRepository, LoginsService],
  exports: [LocationsService, LoginsService],
})
export class LocationsModule {}
