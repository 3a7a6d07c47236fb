import { Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { ChangesRepository } from './changes.repository';
import { DiskPool } from './diskPool';
import { IndexRepository } from './indexing/index.repository';
import { Indexer } from './indexing/indexer';
import { ReturnsRepository } from './returning/returns.repository';
import { ScanController } from './scan.controller';
import { Scanner } from './scanner';
import { ScanStateRepository } from './scanState.repository';
import { SourceScanner } from './sourceScanner';
import { DetailsRepository } from './tidying/details.repository';
import { LossesRepository } from './tidying/losses.repository';
import { SuccessionRepository } from './tidying/succession.repository';
import { Watcher } from './watching/watcher';

@Module({
  imports: [EnrichModule, LocationsModule],
  controllers: [ScanController],
  providers: [
    ChangesRepository,
    DetailsRepository,
    DiskPool,
    Indexer,
    IndexRepository,
    LossesRepository,
    ReturnsRepository,
    Scanner,
    ScanStateRepository,
    SourceScanner,
    SuccessionRepository,
    Watcher,
  ],
  exports: [DiskPool, Scanner],
})
export class ScannerModule {}
