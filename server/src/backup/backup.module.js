import { Module } from '@nestjs/common';
import { BackupsService } from './backups.service';
import { TablesRepository } from './tables.repository';

@Module({ providers: [TablesRepository, BackupsService] })
export class BackupModule {}
