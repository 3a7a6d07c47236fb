import {
  Body,
  Controller,
  Dependencies,
  Get,
  Header,
  HttpCode,
  Post,
  Res,
} from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import { addressesRequest } from '../../../contract/music';
import { ForProfile, ForTicket, Ticket, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { QUEUE_TICKET, QueueService } from './queue.service';

@Controller('music')
@Dependencies(QueueService)
export class QueueController {
  constructor(queue) {
    this.queue = queue;
  }

  @Post('addresses')
  @HttpCode(200)
  @ForProfile()
  @Args(Viewer(), Body({ schema: addressesRequest }))
  addresses(viewer, request) {
    return this.queue.addresses(viewer, request);
  }

  /** The name is for players, which tell formats apart by its ending. */
  @Get('play/:ticket/:name')
  @ApiParam({ name: 'name', type: String })
  @Header('Cache-Control', 'no-store')
  @ForTicket(QUEUE_TICKET)
  @Args(Viewer(), Ticket(), Res())
  async play(viewer, ticket, response) {
    response.redirect(`../../../${await this.queue.begin(viewer, ticket)}`);
  }
}
