import { Dependencies, Injectable } from '@nestjs/common';
import { markersOf } from '../intros/markersOf';
import { chaptersOf } from '../media/versions';
import { PreviewsService } from '../previews/previews.service';
import { SubtitleTracksService } from '../subtitles/subtitleTracks.service';

/** What a player shows besides the video: subtitles, chapters and previews. */
@Injectable()
@Dependencies(SubtitleTracksService, PreviewsService)
export class ViewingAidsService {
  constructor(subtitles, previews) {
    this.subtitles = subtitles;
    this.previews = previews;
  }

  /** Call as playback begins. It returns at once, and has them made ready. */
  prepare(version) {
    this.subtitles.prepare(version);
    this.previews.prepare(version);
  }

  describe(viewer, itemId, version) {
    return {
      subtitleTracks: this.subtitles.list(viewer, itemId, version),
      chapters: chaptersOf(version),
      ...markersOf(version),
      // Making them would fetch all of a video that is not at home.
      previews: version.isHosted
        ? null
        : this.previews.describe(viewer, itemId, version),
    };
  }

  textSubtitles(viewer, itemId, version) {
    const tracks = this.subtitles.list(viewer, itemId, version);
    return tracks.filter(track => !track.isPicture);
  }

  /** Where each file has a track to burn in, or null for any other track. */
  pictureSubtitleParts(version, trackId) {
    const track = trackId && this.subtitles.find(version, trackId);
    return track?.isPicture ? track.parts : null;
  }
}
