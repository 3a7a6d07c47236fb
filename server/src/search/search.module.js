import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { ItemsModule } from '../items/items.module';
import { IndexRepository } from './index.repository';
import { PeopleService } from './people.service';
import { SearchController } from './search.controller';
import { SearchRepository } from './search.repository';
import { SearchService } from './search.service';
import { SearchIndexer } from './searchIndexer';

@Module({
  imports: [ArtworkModule, ItemsModule],
  controllers: [SearchController],
  providers: [
    IndexRepository,
    SearchRepository,
    SearchIndexer,
    SearchService,
    PeopleService,
  ],
  exports: [SearchIndexer],
})
export class SearchModule {}
