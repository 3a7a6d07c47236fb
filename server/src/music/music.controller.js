import { Controller, Dependencies, Get, Header, Query } from '@nestjs/common';
import { shuffleQuery } from '../../../contract/music';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { LyricsService } from './lyrics.service';
import { MusicService } from './music.service';

@Controller()
@Dependencies(MusicService, LyricsService)
export class MusicController {
  constructor(music, lyrics) {
    this.music = music;
    this.lyrics = lyrics;
  }

  @Get('music/shuffle')
  @Header('Cache-Control', 'no-store')
  @ForProfile()
  @Args(Viewer(), Query({ schema: shuffleQuery }))
  shuffle(viewer, filter) {
    return this.music.shuffle(viewer, filter);
  }

  @Get('music/labels')
  @ForProfile()
  @Args(Viewer())
  labels(viewer) {
    return this.music.labels(viewer);
  }

  @Get('music/artists/:id/tracks')
  @ForProfile()
  @Args(Viewer(), IdParam())
  tracksBy(viewer, artistId) {
    return this.music.tracksBy(viewer, artistId);
  }

  @Get('items/:id/artists')
  @ForProfile()
  @Args(Viewer(), IdParam())
  artistsOf(viewer, itemId) {
    return this.music.artistsOf(viewer, itemId);
  }

  @Get('items/:id/lyrics')
  @ForProfile()
  @Args(Viewer(), IdParam())
  lyricsOf(viewer, itemId) {
    return this.lyrics.of(viewer, itemId);
  }
}
