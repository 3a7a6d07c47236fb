import { Dependencies, Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { ChangesRepository } from './changes.repository';
import { DiskPoolService } from './diskPool.service';
import { IndexRepository } from './indexing/index.repository';
import { IndexerService } from './indexing/indexer.service';
import { ReturnsRepository } from './returning/returns.repository';
import { ScanController } from './scan.controller';
import { ScannerService } from './scanner.service';
import { ScanStateRepository } from './scanState.repository';
import { SourceScannerService } from './sourceScanner.service';
import { RelationsRepository } from './tidying/relations.repository';
import { LossesRepository } from './tidying/losses.repository';
import { SuccessionRepository } from './tidying/succession.repository';
import { WatcherService } from './watching/watcher.service';

@Module({
  imports: [EnrichModule, LocationsModule],
  controllers: [ScanController],
  providers: [
    ChangesRepository,
    RelationsRepository,
    DiskPoolService,
    IndexerService,
    IndexRepository,
    LossesRepository,
    ReturnsRepository,
    ScannerService,
    ScanStateRepository,
    SourceScannerService,
    SuccessionRepository,
    WatcherService,
  ],
  exports: [DiskPoolService, ScannerService, SourceScannerService],
})
@Dependencies(ScannerService)
export class ScannerModule {
  constructor(scanner) {
    this.scanner = scanner;
  }

  onApplicationBootstrap() {
    return this.scanner.startUp();
  }

  onModuleDestroy() {
    return this.scanner.shutDown();
  }
}
