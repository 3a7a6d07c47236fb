import { Module } from '@nestjs/common';
import { EnrichRepository } from './enrich.repository';
import { Enrichment } from './enrichment';

@Module({
  providers: [Enrichment, EnrichRepository],
  exports: [Enrichment],
})
export class EnrichModule {}
