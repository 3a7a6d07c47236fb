import { Module } from '@nestjs/common';
import { Uploads } from '../artwork/uploads';
import { IdentityModule } from '../identity/identity.module';
import { LocationsModule } from '../locations/locations.module';
import { ScannerModule } from '../scanner/scanner.module';
import { FoldersService } from './folders.service';
import { Overlaps } from './overlaps';
import { RemotesService } from './remotes.service';
import { RemovedSourcesController } from './removed.controller';
import { RemovedSourcesRepository } from './removed.repository';
import { RemovedSourcesService } from './removed.service';
import { SourcesController } from './sources.controller';
import { SourcesRepository } from './sources.repository';
import { SourcesService } from './sources.service';

@Module({
  imports: [IdentityModule, LocationsModule, ScannerModule],
  controllers: [RemovedSourcesController, SourcesController],
  providers: [
    FoldersService,
    Overlaps,
    RemotesService,
    RemovedSourcesRepository,
    RemovedSourcesService,
    SourcesRepository,
    SourcesService,
    Uploads,
  ],
  exports: [FoldersService, Overlaps, RemovedSourcesService, SourcesService],
})
export class SourcesModule {}
