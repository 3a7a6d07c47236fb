import crypto from 'node:crypto';
import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Header,
  HttpCode,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import {
  playbackRequest,
  prepareQuery,
  sampleQuery,
  streamQuery,
} from '../../../contract/playback';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { NowPlayingService } from './nowPlaying.service';
import { PlaybackService } from './playback.service';
import { sendFile } from '../http/sendFile';

/** Relative, since through the relay the API has a prefix. */
function redirectTo(response, address) {
  const toBase = response.req.path.endsWith('/') ? '../../' : '../';
  response.redirect(toBase + address);
}

@Controller()
@Dependencies(PlaybackService, NowPlayingService)
export class PlaybackController {
  constructor(playback, nowPlaying) {
    this.playback = playback;
    this.nowPlaying = nowPlaying;
  }

  @Post('playback/:id')
  @HttpCode(200)
  @ForProfile()
  @Args(Viewer(), IdParam(), Body({ schema: playbackRequest }))
  start(viewer, id, request) {
    return this.playback.start(viewer, id, request);
  }

  @Post('playback/:id/prepare')
  @HttpCode(200)
  @ForProfile()
  @Args(
    Viewer(),
    IdParam(),
    Body({ schema: playbackRequest }),
    Query({ schema: prepareQuery }),
  )
  async prepare(viewer, id, request, { neighbour }) {
    const stream = await this.playback.prepare(viewer, id, request, neighbour);
    return { stream };
  }

  @Get('playback/sessions/:id')
  @Header('Cache-Control', 'no-store')
  @ForProfile()
  @Args(Viewer(), IdParam())
  status(viewer, id) {
    return this.nowPlaying.checkIn(viewer, id);
  }

  @Delete('playback/sessions/:id')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam())
  stop(viewer, id) {
    this.nowPlaying.stop(viewer, id);
  }

  @Get('stream/:id')
  @ForProfile()
  @Args(Viewer(), IdParam(), Query({ schema: streamQuery }), Res())
  async stream(viewer, itemId, query, response) {
    const live = await this.playback.startIfLive(viewer, itemId, query);
    if (live) {
      redirectTo(response, live.url);
      return;
    }
    const file =
      query.quality === 'original' &&
      (await this.playback.startWholeFile(viewer, itemId, query.versionId));
    if (file) {
      await sendFile(response, file);
    } else {
      const address = await this.playback.startPlainHls(viewer, itemId, query);
      redirectTo(response, address);
    }
  }

  /** Random bytes, which nothing on the way can compress, to time the link by. */
  @Get('throughput')
  @Header('Cache-Control', 'no-store')
  @ForProfile()
  @Args(Query({ schema: sampleQuery }), Res())
  throughput({ bytes }, response) {
    response.type('application/octet-stream').end(crypto.randomBytes(bytes));
  }
}
