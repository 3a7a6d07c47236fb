import { Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { ArtworkController } from './artwork.controller';
import { ArtworkRepository } from './artwork.repository';
import { ArtworkService } from './artwork.service';
import { ArtworkAddressesService } from './artworkAddresses.service';
import { ArtworkCacheService } from './artworkCache.service';
import { ArtworkChoicesService } from './artworkChoices.service';
import { ArtworkPreparerService } from './artworkPreparer.service';
import { FramesService } from './frames.service';
import { OriginalsService } from './originals.service';
import { RenditionsService } from './renditions.service';
import { UploadsService } from './uploads.service';

@Module({
  imports: [EnrichModule, LocationsModule, MediaModule],
  controllers: [ArtworkController],
  providers: [
    ArtworkAddressesService,
    ArtworkCacheService,
    ArtworkChoicesService,
    ArtworkPreparerService,
    ArtworkRepository,
    ArtworkService,
    FramesService,
    OriginalsService,
    RenditionsService,
    UploadsService,
  ],
  exports: [
    ArtworkAddressesService,
    ArtworkService,
    OriginalsService,
    UploadsService,
  ],
})
export class ArtworkModule {}
