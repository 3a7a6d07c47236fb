import { Module } from '@nestjs/common';
import { LocationsModule } from '../locations/locations.module';
import { EnrichRepository } from './enrich.repository';
import { EnrichmentService } from './enrichment.service';

@Module({
  imports: [LocationsModule],
  providers: [EnrichmentService, EnrichRepository],
  exports: [EnrichmentService],
})
export class EnrichModule {}
