import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { IdentityModule } from '../identity/identity.module';
import { LocationsModule } from '../locations/locations.module';
import { ScannerModule } from '../scanner/scanner.module';
import { FoldersService } from './folders.service';
import { OverlapsService } from './overlaps.service';
import { HostsService } from './hosts.service';
import { RemovedSourcesController } from './removed.controller';
import { RemovedSourcesRepository } from './removed.repository';
import { RemovedSourcesService } from './removed.service';
import { SourcesController } from './sources.controller';
import { SourcesRepository } from './sources.repository';
import { SourcesService } from './sources.service';

@Module({
  imports: [ArtworkModule, IdentityModule, LocationsModule, ScannerModule],
  controllers: [RemovedSourcesController, SourcesController],
  providers: [
    FoldersService,
    OverlapsService,
    HostsService,
    RemovedSourcesRepository,
    RemovedSourcesService,
    SourcesRepository,
    SourcesService,
  ],
  exports: [FoldersService, OverlapsService],
})
export class SourcesModule {}
