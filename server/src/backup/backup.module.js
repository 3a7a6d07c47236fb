import { Module } from '@nestjs/common';
import { BackupsService } from './backups.service';
import { TablesRepository } from './tables.repository';
import { WaitingDevicesController } from './waitingDevices.controller';
import { WaitingDevicesRepository } from './waitingDevices.repository';

@Module({
  controllers: [WaitingDevicesController],
  providers: [BackupsService, TablesRepository, WaitingDevicesRepository],
})
export class BackupModule {}
