import { Dependencies, Injectable } from '@nestjs/common';
import omit from 'lodash/omit';
import { TicketsService } from '../access/tickets.service';
import { EmbeddedSubtitlesService } from './embeddedSubtitles.service';
import { tracksOf } from './tracksOf';

export const SUBTITLES_TICKET = 'subtitles';

/** The subtitle menu of a version that MediaService has opened. */
@Injectable()
@Dependencies(TicketsService, EmbeddedSubtitlesService)
export class SubtitleTracksService {
  constructor(tickets, embedded) {
    this.tickets = tickets;
    this.embedded = embedded;
  }

  /**
   * `[{ id, lang, name, external, isForced, isSdh, isPicture, url, cuesUrl }]`.
   * Names are unique. A picture track has no addresses, since it is burned in.
   */
  list(viewer, itemId, version) {
    const details = { versionId: version.id };
    const ticket = this.tickets.issue(SUBTITLES_TICKET, viewer, itemId, {
      details,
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

  /** The track as `tracksOf` gives it, or null. */
  find(version, trackId) {
    return tracksOf(version).find(track => track.id === trackId) ?? null;
  }

  /** Call as playback starts. It returns at once, and readies embedded tracks. */
  prepare(version) {
    this.embedded.prepare(version);
  }
}
