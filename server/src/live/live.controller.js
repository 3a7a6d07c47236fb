import { Controller, Dependencies, Get, Res } from '@nestjs/common';
import { ForTicket, Ticket, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { AnyExtension, NumberParam, send } from '../playback/hlsHttp';
import { PLAYLIST_TYPE, SEGMENT_TYPES } from '../http/mediaTypes';
import {
  LIVE_PLAYLIST,
  LIVE_TICKET,
  LiveStreamsService,
} from './liveStreams.service';

@Controller('live/:ticket')
@Dependencies(LiveStreamsService)
export class LiveController {
  constructor(streams) {
    this.streams = streams;
  }

  @Get(LIVE_PLAYLIST)
  @ForTicket(LIVE_TICKET)
  @Args(Viewer(), Ticket(), Res())
  async playlist(viewer, ticket, response) {
    send(response, PLAYLIST_TYPE, await this.streams.playlist(viewer, ticket));
  }

  @Get('headers/:no.mp4')
  @ForTicket(LIVE_TICKET)
  @Args(Ticket(), NumberParam(), Res())
  header(ticket, no, response) {
    send(response, SEGMENT_TYPES.fmp4, this.streams.header(ticket, no));
  }

  @Get('segments/:no.:extension')
  @AnyExtension()
  @ForTicket(LIVE_TICKET)
  @Args(Viewer(), Ticket(), NumberParam(), Res())
  segment(viewer, ticket, no, response) {
    const data = this.streams.segment(viewer, ticket, no);
    send(response, SEGMENT_TYPES[ticket.plan.segmentFormat], data);
  }
}
