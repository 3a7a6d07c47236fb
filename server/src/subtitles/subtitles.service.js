import {
  Dependencies,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import sortBy from 'lodash/sortBy';
import { AccessService } from '../access/access.service';
import { FfmpegError } from '../ffmpeg/ffmpeg.service';
import { MediaService } from '../media/media.service';
import { EmbeddedSubtitlesService } from './embeddedSubtitles.service';
import { ExternalSubtitlesService } from './externalSubtitles.service';
import { shiftCues } from './formats/readCues';
import { SubtitleTracksService } from './subtitleTracks.service';

@Injectable()
@Dependencies(
  AccessService,
  MediaService,
  SubtitleTracksService,
  EmbeddedSubtitlesService,
  ExternalSubtitlesService,
)
export class SubtitlesService {
  constructor(access, media, tracks, embedded, external) {
    this.access = access;
    this.media = media;
    this.tracks = tracks;
    this.embedded = embedded;
    this.external = external;
  }

  async cuesFor(viewer, { itemId, versionId, trackId }) {
    await this.access.requireItem(viewer, itemId);
    return this.cuesOf(await this.media.open(itemId, versionId), trackId);
  }

  /** A text track's cues, as `readCues` gives them, on the item's clock. */
  async cuesOf(version, trackId) {
    const track = this.tracks.find(version, trackId);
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
