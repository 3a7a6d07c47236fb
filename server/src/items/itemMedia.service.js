import { Dependencies, Injectable } from '@nestjs/common';
import sumBy from 'lodash/sumBy';
import { aboutKind } from '../../../contract/kinds';
import { markersOf } from '../intros/markersOf';
import { MediaService } from '../media/media.service';
import { SubtitlesService } from '../subtitles/subtitles.service';

// Enough for a disk that is awake. One that is asleep must not hold up browsing.
const PROBE_WAIT_MS = 1200;

const NO_MARKERS = {
  introStartSec: null,
  introEndSec: null,
  creditsStartSec: null,
};

/** A version in several parts has an entry for each file, all with its id. */
const presentVersion = ({ id, label, files }) =>
  files.map((file, index) => ({
    id,
    label,
    file: file.path,
    partNo: index + 1,
    sizeBytes: sumBy(files, 'size'),
    durationSec: sumBy(files, 'durationSec') ?? null,
    width: files[0].probe?.video?.width ?? null,
    height: files[0].probe?.video?.height ?? null,
  }));

/** What an item's files tell about it. */
@Injectable()
@Dependencies(MediaService, SubtitlesService)
export class ItemMediaService {
  constructor(media, subtitles) {
    this.media = media;
    this.subtitles = subtitles;
  }

  /** The versions, best first, and the best one's file, subtitles and markers. */
  async describe(viewer, item) {
    const stored = await this.#versionsOf(item);
    const opened = await this.#open(item, stored[0]);
    const isFirstOpening = opened && stored[0].files.some(file => !file.probe);
    const probed = isFirstOpening ? await this.#versionsOf(item) : stored;
    const versions = probed.flatMap(presentVersion);
    return {
      file: versions[0]?.file ?? null,
      versions,
      subtitleTracks: opened
        ? this.subtitles.list(viewer, item.id, opened)
        : [],
      ...(opened ? markersOf(opened) : NO_MARKERS),
    };
  }

  /** `{ durationSec, creditsStartSec }` of the version that was played. */
  async endingOf(item, versionId) {
    const versions = await this.#versionsOf(item);
    const played = versions.find(({ id }) => id === versionId) ?? versions[0];
    const opened = await this.#open(item, played);
    return {
      durationSec: opened?.durationSec || item.durationSec,
      creditsStartSec: opened && markersOf(opened).creditsStartSec,
    };
  }

  /** The version, probed if that is quick; or null. */
  #open(item, version) {
    if (!aboutKind(item.kind).isVideoFile) {
      return null;
    }
    // Looking at an item must not make a sync client download it.
    return version && !version.files.some(file => file.isOnlineOnly)
      ? this.media.open(item.id, version.id, { waitMs: PROBE_WAIT_MS })
      : null;
  }

  async #versionsOf(item) {
    const versions = await this.media.versionsOf(item.id);
    return versions.filter(version => version.files);
  }
}
