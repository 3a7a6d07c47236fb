import { Module } from '@nestjs/common';
import { LocationsModule } from '../locations/locations.module';
import { EnrichRepository } from './enrich.repository';
import { Enrichment } from './enrichment';

@Module({
  imports: [LocationsModule],
  providers: [Enrichment, EnrichRepository],
  exports: [Enrichment],
})
export class EnrichModule {}
