import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { DerivedModule } from '../derived/derived.module';
import { EnrichModule } from '../enrich/enrich.module';
import { ItemsModule } from '../items/items.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { ClipDevelopingService } from './clipDeveloping.service';
import { ClipPlaybackService } from './clipPlayback.service';
import { ClipsController } from './clips.controller';
import { ClipsRepository } from './clips.repository';
import { ClipsService } from './clips.service';
import { DecodersService } from './developing/decoders.service';
import { DeveloperService } from './developing/developer.service';
import { ProxiesService } from './proxies.service';

@Module({
  imports: [
    ArtworkModule,
    DerivedModule,
    EnrichModule,
    ItemsModule,
    LocationsModule,
    MediaModule,
  ],
  controllers: [ClipsController],
  providers: [
    ClipDevelopingService,
    ClipPlaybackService,
    ClipsRepository,
    ClipsService,
    DecodersService,
    DeveloperService,
    ProxiesService,
  ],
})
export class StudioModule {}
