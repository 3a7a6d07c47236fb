import { Module } from '@nestjs/common';
import { FavoritesModule } from '../favorites/favorites.module';
import { ItemsModule } from '../items/items.module';
import { LibraryModule } from '../library/library.module';
import { RecommendationsModule } from '../recommendations/recommendations.module';
import { ArrivalsRepository } from './arrivals.repository';
import { HomeController } from './home.controller';
import { HomeService } from './home.service';
import { RediscoverRepository } from './rediscover.repository';
import { RediscoverService } from './rediscover.service';
import { WatchingRepository } from './watching.repository';

@Module({
  imports: [FavoritesModule, ItemsModule, LibraryModule, RecommendationsModule],
  controllers: [HomeController],
  providers: [
    ArrivalsRepository,
    RediscoverRepository,
    WatchingRepository,
    RediscoverService,
    HomeService,
  ],
})
export class HomeModule {}
