import {
  Body,
  Controller,
  Dependencies,
  HttpCode,
  Post,
  Req,
} from '@nestjs/common';
import { opmlImport } from '../../../contract/subscriptions';
import { ForOwner } from '../access/marks';
import { Args } from '../http/args';
import { Caller } from '../http/caller';
import { readUpload } from '../http/readUpload';
import { MAX_OPML_BYTES, OpmlImportService } from './opmlImport.service';

@Controller('podcasts/import')
@Dependencies(OpmlImportService)
export class OpmlController {
  constructor(opml) {
    this.opml = opml;
  }

  @Post()
  @HttpCode(200)
  @ForOwner()
  @Args(Caller(), Body({ schema: opmlImport }))
  fromTextOrAddress(caller, { opml }) {
    return this.opml.fromTextOrAddress(caller, opml);
  }

  /** The body is the file itself, in whatever encoding it was saved. */
  @Post('file')
  @HttpCode(200)
  @ForOwner()
  @Args(Caller(), Req())
  async fromFile(caller, request) {
    const body = await readUpload(request, {
      limit: MAX_OPML_BYTES,
      refusal: `Choose an OPML file of up to ${MAX_OPML_BYTES / 1e6} MB.`,
    });
    const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
    return this.opml.fromFile(caller, bytes);
  }
}
