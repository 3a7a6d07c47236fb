import { Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module';
import { BackupsService } from './backups.service';
import { FolderChoice } from './folderChoice';
import { Restorer } from './restorer';
import { TablesRepository } from './tables.repository';

@Module({
  imports: [SourcesModule],
  providers: [BackupsService, FolderChoice, Restorer, TablesRepository],
  exports: [BackupsService],
})
export class BackupModule {}
