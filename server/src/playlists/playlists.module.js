import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { LocationsModule } from '../locations/locations.module';
import { ImportController } from './importing/import.controller';
import { ImportRepository } from './importing/import.repository';
import { ImportService } from './importing/import.service';
import { PlaylistsController } from './playlists.controller';
import { PlaylistsRepository } from './playlists.repository';
import { PlaylistsService } from './playlists.service';

@Module({
  imports: [ItemsModule, LocationsModule],
  controllers: [PlaylistsController, ImportController],
  providers: [
    PlaylistsRepository,
    PlaylistsService,
    ImportRepository,
    ImportService,
  ],
})
export class PlaylistsModule {}
