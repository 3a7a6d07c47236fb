import { Dependencies, Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module';
import { BackupsService } from './backups.service';
import { FolderChoiceService } from './folderChoice.service';
import { RestorerService } from './restorer.service';
import { TablesRepository } from './tables.repository';

@Module({
  imports: [SourcesModule],
  providers: [
    BackupsService,
    FolderChoiceService,
    RestorerService,
    TablesRepository,
  ],
  exports: [BackupsService],
})
@Dependencies(BackupsService)
export class BackupModule {
  constructor(backups) {
    this.backups = backups;
  }

  onApplicationBootstrap() {
    return this.backups.startUp();
  }

  onModuleDestroy() {
    return this.backups.shutDown();
  }
}
