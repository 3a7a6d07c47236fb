import { gzipSync } from 'node:zlib';
import { Controller, Dependencies, Get, Res } from '@nestjs/common';
import { ForTicket, Ticket, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { MEDIA_PLAYLIST } from '../streaming/playlists';
import { DeliveryService, MEDIA_TICKET } from './delivery.service';
import { AnyExtension, NumberParam, send } from './hlsHttp';
import { PLAYLIST_TYPE, SEGMENT_TYPES } from '../http/mediaTypes';
import { sendFile } from '../http/sendFile';
import { closeSignalOf } from '../http/closeSignalOf';

const WORTH_COMPRESSING_CHARS = 16_000;

/** A film's playlist has thousands of lines, and the first picture waits on it. */
function sendPlaylist(response, text) {
  const shouldCompress =
    text.length > WORTH_COMPRESSING_CHARS &&
    response.req.acceptsEncodings('gzip');
  if (shouldCompress) {
    response.set('Content-Encoding', 'gzip');
  }
  send(response, PLAYLIST_TYPE, shouldCompress ? gzipSync(text) : text);
}

@Controller('media/:ticket')
@Dependencies(DeliveryService)
export class DeliveryController {
  constructor(delivery) {
    this.delivery = delivery;
  }

  @Get('original.:extension')
  @AnyExtension()
  @ForTicket(MEDIA_TICKET)
  @Args(Viewer(), Ticket(), Res())
  async original(viewer, ticket, response) {
    await sendFile(response, await this.delivery.original(viewer, ticket));
  }

  @Get('master.m3u8')
  @ForTicket(MEDIA_TICKET)
  @Args(Viewer(), Ticket(), Res())
  async master(viewer, ticket, response) {
    sendPlaylist(response, await this.delivery.masterPlaylist(viewer, ticket));
  }

  @Get(MEDIA_PLAYLIST)
  @ForTicket(MEDIA_TICKET)
  @Args(Viewer(), Ticket(), Res())
  async media(viewer, ticket, response) {
    sendPlaylist(response, await this.delivery.mediaPlaylist(viewer, ticket));
  }

  @Get('subtitles/:no.m3u8')
  @ForTicket(MEDIA_TICKET)
  @Args(Viewer(), Ticket(), NumberParam(), Res())
  async subtitles(viewer, ticket, no, response) {
    const text = await this.delivery.subtitlePlaylist(viewer, ticket, no);
    sendPlaylist(response, text);
  }

  @Get('headers/:no.mp4')
  @ForTicket(MEDIA_TICKET)
  @Args(Viewer(), Ticket(), NumberParam(), Res())
  async header(viewer, ticket, no, response) {
    const signal = closeSignalOf(response);
    const data = await this.delivery.header(viewer, ticket, no, signal);
    send(response, SEGMENT_TYPES.fmp4, data);
  }

  @Get('segments/:no.:extension')
  @AnyExtension()
  @ForTicket(MEDIA_TICKET)
  @Args(Viewer(), Ticket(), NumberParam(), Res())
  async segment(viewer, ticket, no, response) {
    const signal = closeSignalOf(response);
    const data = await this.delivery.segment(viewer, ticket, no, signal);
    send(response, SEGMENT_TYPES[ticket.plan.segmentFormat], data);
  }
}
