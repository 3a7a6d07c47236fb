import { promisify } from 'node:util';
import {
  Body,
  Controller,
  Dependencies,
  HttpCode,
  PayloadTooLargeException,
  Post,
  Req,
} from '@nestjs/common';
import express from 'express';
import { opmlImport } from '../../../contract/subscriptions';
import { ForOwner } from '../access/marks';
import { Args } from '../http/args';
import { Caller } from '../http/caller';
import { MAX_OPML_BYTES, OpmlImportService } from './opmlImport.service';

const parseBytes = promisify(
  express.raw({ type: () => true, limit: MAX_OPML_BYTES }),
);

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
    await parseBytes(request, request.res).catch(error => {
      throw error.type === 'entity.too.large'
        ? new PayloadTooLargeException(
            `Choose an OPML file of up to ${MAX_OPML_BYTES / 1e6} MB.`,
          )
        : error;
    });
    return this.opml.fromFile(
      caller,
      Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
    );
  }
}
