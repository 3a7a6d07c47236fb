import { Dependencies, Injectable } from '@nestjs/common';
import { markersOf } from '../intros/markersOf';
import { chaptersOf } from '../media/versions';
import { PreviewsService } from '../previews/previews.service';
import { EmbeddedSubtitlesService } from '../subtitles/embeddedSubtitles.service';
import { SubtitlesService } from '../subtitles/subtitles.service';
import { EarlyWork } from './earlyWork';

/** What a player shows besides the video: subtitles, chapters and previews. */
@Injectable()
@Dependencies(SubtitlesService, EmbeddedSubtitlesService, PreviewsService)
export class ViewingAidsService {
  #subtitleWork = new EarlyWork({
    delayMs: 3000,
    work: (version, signal) => this.embedded.extractAll(version, signal),
  });
  #previewWork = new EarlyWork({
    delayMs: 10_000,
    work: (version, signal) => this.previews.makeAll(version, signal),
  });

  constructor(subtitles, embedded, previews) {
    this.subtitles = subtitles;
    this.embedded = embedded;
    this.previews = previews;
  }

  onModuleDestroy() {
    this.#subtitleWork.stop();
    this.#previewWork.stop();
  }

  /** Call as playback begins. It returns at once, and has them made ready. */
  prepare(version) {
    this.#subtitleWork.start(version);
    // Over a network, making previews would take bandwidth from the video.
    if (!version.isWeb && !version.files.some(file => file.isHosted)) {
      this.#previewWork.start(version);
    }
  }

  describe(viewer, itemId, version) {
    return {
      subtitleTracks: this.subtitles.list(viewer, itemId, version),
      chapters: chaptersOf(version),
      ...markersOf(version),
      previews: this.previews.describe(viewer, itemId, version),
    };
  }

  textSubtitles(viewer, itemId, version) {
    const tracks = this.subtitles.list(viewer, itemId, version);
    return tracks.filter(track => !track.isPicture);
  }
}
