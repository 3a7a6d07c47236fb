import { Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { ChangesRepository } from './changes.repository';
import { DiskPool } from './diskPool';
import { IndexRepository } from './indexing/index.repository';
import { Indexer } from './indexing/indexer';
import { ScanController } from './scan.controller';
import { Scanner } from './scanner';
import { ScanStateRepository } from './scanState.repository';
import { SourceScanner } from './sourceScanner';
import { SuccessionRepository } from './tidying/succession.repository';
import { TidyRepository } from './tidying/tidy.repository';
import { Watcher } from './watching/watcher';

@Module({
  imports: [EnrichModule, LocationsModule],
  controllers: [ScanController],
  providers: [
    ChangesRepository,
    DiskPool,
    Indexer,
    IndexRepository,
    Scanner,
    ScanStateRepository,
    SourceScanner,
    SuccessionRepository,
    TidyRepository,
    Watcher,
  ],
  exports: [DiskPool, Scanner],
})
export class ScannerModule {}
