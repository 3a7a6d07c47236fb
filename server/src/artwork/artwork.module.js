import { Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { ArtworkController } from './artwork.controller';
import { ArtworkRepository } from './artwork.repository';
import { ArtworkService } from './artwork.service';
import { ArtworkAddresses } from './artworkAddresses';
import { ArtworkCache } from './artworkCache';
import { ArtworkChoices } from './artworkChoices';
import { ArtworkPreparer } from './artworkPreparer';
import { Frames } from './frames';
import { HeicDecoder } from './heicDecoder';
import { Images } from './images';
import { Originals } from './originals';
import { Renditions } from './renditions';
import { Uploads } from './uploads';

@Module({
  imports: [EnrichModule, LocationsModule, MediaModule],
  controllers: [ArtworkController],
  providers: [
    ArtworkAddresses,
    ArtworkCache,
    ArtworkChoices,
    ArtworkPreparer,
    ArtworkRepository,
    ArtworkService,
    Frames,
    HeicDecoder,
    Images,
    Originals,
    Renditions,
    Uploads,
  ],
  exports: [ArtworkAddresses, ArtworkService, Images, Originals],
})
export class ArtworkModule {}
