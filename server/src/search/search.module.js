import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { ItemsModule } from '../items/items.module';
import { SearchIndexRepository } from './searchIndex.repository';
import { PeopleService } from './people.service';
import { SearchController } from './search.controller';
import { SearchRepository } from './search.repository';
import { SearchService } from './search.service';
import { SearchIndexerService } from './searchIndexer.service';

@Module({
  imports: [ArtworkModule, ItemsModule],
  controllers: [SearchController],
  providers: [
    SearchIndexRepository,
    SearchRepository,
    SearchIndexerService,
    SearchService,
    PeopleService,
  ],
  exports: [SearchIndexerService],
})
export class SearchModule {}
