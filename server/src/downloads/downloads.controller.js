import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Res,
} from '@nestjs/common';
import {
  downloadRequest,
  forbiddenRequest,
  reviewRequest,
  sizesRequest,
} from '../../../contract/downloads';
import {
  ForDevice,
  ForProfile,
  ForTicket,
  Ticket,
  Viewer,
} from '../access/marks';
import { Args, IdParam } from '../http/args';
import { sendFile } from '../http/sendFile';
import { AnyExtension } from '../playback/hlsHttp';
import { DOWNLOAD_TICKET, DownloadsService } from './downloads.service';
import { PreparedFilesService } from './preparing/preparedFiles.service';

@Controller('downloads')
@Dependencies(DownloadsService, PreparedFilesService)
export class DownloadsController {
  constructor(downloads, prepared) {
    this.downloads = downloads;
    this.prepared = prepared;
  }

  @Post('sizes')
  @HttpCode(200)
  @ForProfile()
  @Args(Viewer(), Body({ schema: sizesRequest }))
  sizes(viewer, request) {
    return this.downloads.sizes(viewer, request);
  }

  @Post('review')
  @HttpCode(200)
  @ForProfile()
  @Args(Viewer(), Body({ schema: reviewRequest }))
  review(viewer, { itemIds }) {
    return this.downloads.review(viewer, itemIds);
  }

  @Post('forbidden')
  @HttpCode(200)
  @ForDevice()
  @Args(Viewer(), Body({ schema: forbiddenRequest }))
  forbidden(viewer, request) {
    return this.downloads.forbiddenFor(viewer, request);
  }

  @Post(':id')
  @HttpCode(200)
  @ForProfile()
  @Args(Viewer(), IdParam(), Body({ schema: downloadRequest }))
  offer(viewer, id, request) {
    return this.downloads.offer(viewer, id, request);
  }

  @Delete('prepared/:id')
  @HttpCode(204)
  @ForProfile()
  @Args(Viewer(), IdParam())
  release(viewer, id) {
    return this.prepared.release(viewer, id);
  }

  @Get(':ticket/media.:extension')
  @AnyExtension()
  @ForTicket(DOWNLOAD_TICKET)
  @Args(Ticket(), Res())
  async media(ticket, response) {
    await sendFile(response, await this.downloads.fileToSend(ticket));
  }
}
