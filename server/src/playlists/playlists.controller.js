import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  newPlaylist,
  playlistChange,
  playlistsQuery,
} from '../../../contract/playlists';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { PlaylistsService } from './playlists.service';

@Controller('playlists')
@Dependencies(PlaylistsService)
export class PlaylistsController {
  constructor(playlists) {
    this.playlists = playlists;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: playlistsQuery }))
  page(viewer, query) {
    return this.playlists.page(viewer, query);
  }

  @Post()
  @ForProfile()
  @Args(Viewer(), Body({ schema: newPlaylist }))
  create(viewer, fields) {
    return this.playlists.create(viewer, fields);
  }

  @Get(':id')
  @ForProfile()
  @Args(Viewer(), IdParam())
  get(viewer, id) {
    return this.playlists.get(viewer, id);
  }

  @Put(':id')
  @ForProfile()
  @Args(Viewer(), IdParam(), Body({ schema: playlistChange }))
  change(viewer, id, fields) {
    return this.playlists.change(viewer, id, fields);
  }

  @Delete(':id')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam())
  remove(viewer, id) {
    return this.playlists.remove(viewer, id);
  }
}
