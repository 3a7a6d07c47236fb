import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { MediaRepository } from '../media/media.repository';
import { MediaService } from '../media/media.service';

// Enough for a disk that is awake. One that is asleep must not hold up browsing.
const PROBE_WAIT_MS = 1200;
const KINDS_WITH_TRACKS = ['movie', 'episode', 'extra', 'homevideo'];

const NO_TRACKS = {
  subtitleTracks: [],
  introStartSec: null,
  introEndSec: null,
  creditsStartSec: null,
};

const presentVersion = ({ id, label, files }) => ({
  id,
  label,
  file: files[0].path,
  sizeBytes: sumBy(files, 'size'),
  durationSec: sumBy(files, 'durationSec') ?? null,
  width: files[0].probe?.video?.width ?? null,
  height: files[0].probe?.video?.height ?? null,
});

/** What an item's files tell about it. */
@Injectable()
@Dependencies(MediaRepository, MediaService)
export class ItemMedia {
  constructor(repository, media) {
    this.repository = repository;
    this.media = media;
  }

  /** The versions, best first, and the best one's file, subtitles and markers. */
  async describe(viewer, item) {
    const opened = await this.#open(item);
    const versions = (await this.#versionsOf(item)).map(presentVersion);
    return {
      file: versions[0]?.file ?? null,
      versions,
      ...NO_TRACKS,
      ...pick(opened, Object.keys(NO_TRACKS)),
    };
  }

  /** `{ durationSec, creditsStartSec }` of the version that was played. */
  async endingOf(item, versionId) {
    const opened = await this.#open(item, versionId);
    return {
      durationSec: opened?.durationSec || item.durationSec,
      creditsStartSec: opened && opened.creditsStartSec,
    };
  }

  /** The named version or else the best, probed if that is quick; or null. */
  async #open(item, versionId) {
    if (!KINDS_WITH_TRACKS.includes(item.kind)) {
      return null;
    }
    const versions = await this.#versionsOf(item);
    const version = versions.find(({ id }) => id === versionId) ?? versions[0];
    return version
      ? this.media.open(item.id, version.id, { waitMs: PROBE_WAIT_MS })
      : null;
  }

  async #versionsOf(item) {
    const versions = await this.repository.versionsOf(item.id);
    return versions.filter(version => version.files);
  }
}
