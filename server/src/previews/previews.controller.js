import {
  Controller,
  Dependencies,
  Get,
  Header,
  Param,
  StreamableFile,
} from '@nestjs/common';
import { z } from 'zod';
import { ForTicket, Ticket } from '../access/marks';
import { Args } from '../http/args';
import { PreviewsService, PREVIEWS_TICKET } from './previews.service';

@Controller()
@Dependencies(PreviewsService)
export class PreviewsController {
  constructor(previews) {
    this.previews = previews;
  }

  @Get('previews/:ticket/:sheetNo.jpg')
  @ForTicket(PREVIEWS_TICKET)
  @Header('Cache-Control', 'private, max-age=86400, immutable')
  @Args(Ticket(), Param('sheetNo', { schema: z.coerce.number().int().min(0) }))
  async sheet(ticket, sheetNo) {
    return new StreamableFile(await this.previews.readSheet(ticket, sheetNo), {
      type: 'image/jpeg',
    });
  }
}
