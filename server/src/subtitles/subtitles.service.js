import {
  Dependencies,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { AccessService } from '../access/access.service';
import { TicketsService } from '../access/tickets.service';
import { FfmpegError } from '../ffmpeg/ffmpeg.service';
import { MediaService } from '../media/media.service';
import { EmbeddedSubtitlesService } from './embeddedSubtitles.service';
import { ExternalSubtitlesService } from './externalSubtitles.service';
import { shiftCues } from './formats/readCues';
import { findTrack, tracksOf } from './tracksOf';

export const SUBTITLES_TICKET = 'subtitles';

@Injectable()
@Dependencies(
  AccessService,
  MediaService,
  TicketsService,
  EmbeddedSubtitlesService,
  ExternalSubtitlesService,
)
export class SubtitlesService {
  constructor(access, media, tickets, embedded, external) {
    this.access = access;
    this.media = media;
    this.tickets = tickets;
    this.embedded = embedded;
    this.external = external;
  }

  /**
   * The subtitle menu of a version that MediaService has opened:
   * `[{ id, lang, name, external, isForced, isSdh, isPicture, url, cuesUrl }]`.
   * Names are unique. A picture track has no addresses, since it is burned in.
   */
  list(viewer, itemId, version) {
    const ticket = this.tickets.issue(SUBTITLES_TICKET, viewer, itemId, {
      details: { versionId: version.id },
    });
    return tracksOf(version).map(track => {
      const address = `subtitles/${ticket}/${track.id}`;
      return {
        ...omit(track, 'parts'),
        url: track.isPicture ? null : `${address}.vtt`,
        cuesUrl: track.isPicture ? null : `${address}.json`,
      };
    });
  }

  /** A text track's cues, as `readCues` gives them, timed from the item's start. */
  async cuesFor(viewer, { itemId, versionId, trackId }) {
    await this.access.requireItem(viewer, itemId);
    const version = await this.media.open(itemId, versionId);
    const track = findTrack(version, trackId);
    if (!track) {
      throw new NotFoundException('This item has no such subtitles.');
    }
    if (track.isPicture) {
      throw new UnprocessableEntityException(
        'These subtitles are pictures, so they can only be burned into the video.',
      );
    }
    const parts = await Promise.all(
      track.parts.map((source, part) =>
        source ? this.#cuesOfPart(version, version.files[part], source) : [],
      ),
    );
    return sortBy(parts.flat(), 'startSec');
  }

  async #cuesOfPart(version, file, { path, streamIndex }) {
    try {
      const cues = path
        ? await this.external.cues(file, path)
        : await this.embedded.cues(version, file, streamIndex);
      return shiftCues(cues, file.offsetSec);
    } catch (error) {
      if (error instanceof FfmpegError) {
        throw new UnprocessableEntityException(
          "These subtitles can't be read. Their file is damaged or has no timed lines.",
          { cause: error },
        );
      }
      throw error;
    }
  }
}
