import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { DerivedModule } from '../derived/derived.module';
import { EnrichModule } from '../enrich/enrich.module';
import { ItemsModule } from '../items/items.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { MediaRepository } from '../media/media.repository';
import { ClipDeveloping } from './clipDeveloping';
import { ClipPlayback } from './clipPlayback';
import { ClipsController } from './clips.controller';
import { ClipsRepository } from './clips.repository';
import { ClipsService } from './clips.service';
import { Decoders } from './developing/decoders';
import { Developer } from './developing/developer';
import { Proxies } from './proxies';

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
    ClipDeveloping,
    ClipPlayback,
    ClipsRepository,
    ClipsService,
    Decoders,
    Developer,
    MediaRepository,
    Proxies,
  ],
})
export class StudioModule {}
