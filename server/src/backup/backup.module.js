import { Dependencies, Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module';
import { BackupOffersService } from './backupOffers.service';
import { BackupsService } from './backups.service';
import { FolderChoiceService } from './folderChoice.service';
import { RestorerService } from './restorer.service';
import { TablesRepository } from './tables.repository';

@Module({
  imports: [SourcesModule],
  providers: [
    BackupOffersService,
    BackupsService,
    FolderChoiceService,
    RestorerService,
    TablesRepository,
  ],
  exports: [BackupOffersService],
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
