import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Put,
  Query,
} from '@nestjs/common';
import { favoritesQuery } from '../../../contract/library';
import { newFavorite } from '../../../contract/viewing';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { FavoritesService } from './favorites.service';

@Controller('favorites')
@Dependencies(FavoritesService)
export class FavoritesController {
  constructor(favorites) {
    this.favorites = favorites;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: favoritesQuery }))
  page(viewer, query) {
    return this.favorites.page(viewer, query);
  }

  @Get('groups')
  @ForProfile()
  @Args(Viewer())
  groups(viewer) {
    return this.favorites.groups(viewer);
  }

  @Put(':itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'), Body({ schema: newFavorite }))
  add(viewer, itemId, { createdAt }) {
    return this.favorites.add(viewer, itemId, createdAt);
  }

  @Delete(':itemId')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam('itemId'))
  remove(viewer, itemId) {
    return this.favorites.remove(viewer, itemId);
  }
}
