import { Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaRepository } from './media.repository';
import { MediaService } from './media.service';

@Module({
  imports: [EnrichModule, LocationsModule],
  providers: [MediaRepository, MediaService],
  exports: [MediaService],
})
export class MediaModule {}
