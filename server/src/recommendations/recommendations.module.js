import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { SearchModule } from '../search/search.module';
import { RecommendationsController } from './recommendations.controller';
import { RecommendationsRepository } from './recommendations.repository';
import { RecommendationsService } from './recommendations.service';

@Module({
  imports: [ItemsModule, SearchModule],
  controllers: [RecommendationsController],
  providers: [RecommendationsRepository, RecommendationsService],
  exports: [RecommendationsService],
})
export class RecommendationsModule {}
