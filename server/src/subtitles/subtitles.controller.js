import {
  Controller,
  Dependencies,
  Get,
  Header,
  Param,
  Query,
} from '@nestjs/common';
import { z } from 'zod';
import { id } from '../../../contract/fields';
import { ForProfile, ForTicket, Ticket, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { writeWebVtt } from './formats/writeWebVtt';
import { SUBTITLES_TICKET, SubtitlesService } from './subtitles.service';

const versionQuery = z.object({ versionId: id.optional() });
const clockQuery = z.object({
  mpegts: z.coerce.number().int().min(0).optional(),
});

const TrackId = () => Param('trackId', { schema: z.string() });
const AsWebVtt = () => Header('Content-Type', 'text/vtt; charset=utf-8');

@Controller()
@Dependencies(SubtitlesService)
export class SubtitlesController {
  constructor(subtitles) {
    this.subtitles = subtitles;
  }

  @Get('items/:id/subtitles/:trackId')
  @ForProfile()
  @AsWebVtt()
  @Args(Viewer(), IdParam(), TrackId(), Query({ schema: versionQuery }))
  async webVtt(viewer, itemId, trackId, { versionId }) {
    return writeWebVtt(
      await this.subtitles.cuesFor(viewer, { itemId, versionId, trackId }),
    );
  }

  @Get('subtitles/:ticket/:trackId.vtt')
  @ForTicket(SUBTITLES_TICKET)
  @AsWebVtt()
  @Args(Viewer(), Ticket(), TrackId(), Query({ schema: clockQuery }))
  async signedWebVtt(viewer, ticket, trackId, clock) {
    return writeWebVtt(
      await this.subtitles.cuesFor(viewer, { ...ticket, trackId }),
      clock,
    );
  }

  @Get('subtitles/:ticket/:trackId.json')
  @ForTicket(SUBTITLES_TICKET)
  @Args(Viewer(), Ticket(), TrackId())
  signedCues(viewer, ticket, trackId) {
    return this.subtitles.cuesFor(viewer, { ...ticket, trackId });
  }
}
