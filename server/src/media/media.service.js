import {
  Dependencies,
  Injectable,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import { VIDEO_FILE_KINDS } from '../../../contract/kinds';
import { nullAfter } from '../core/nullAfter';
import { Registry } from '../core/registry';
import { EnrichmentService } from '../enrich/enrichment.service';
import { FfmpegService, FfmpegError } from '../ffmpeg/ffmpeg.service';
import { LocationsService } from '../locations/locations.service';
import { OnlineOnlyError } from '../locations/sourceLocation';
import {
  CLOSED_FORMATS,
  playsFromProxy,
  PRORES_RAW,
} from '../reading/clips/formats';
import { MediaRepository } from './media.repository';
import { probeInput } from './probeInput';
import { DamagedFileException, NothingToPlayException } from './unplayable';

function chooseVersion(versions, versionId) {
  if (versions.length === 0) {
    throw new NothingToPlayException();
  }
  const version = versionId
    ? versions.find(candidate => candidate.id === versionId)
    : versions[0];
  if (!version?.files) {
    throw new NotFoundException("That version's file is missing.");
  }
  return version;
}

/** Lays a version's files end to end. */
function onOneTimeline(version, probes) {
  let endSec = 0;
  const files = version.files.map((file, part) => {
    const probe = probes[part];
    const offsetSec = endSec;
    const durationSec = probe?.durationSec ?? file.durationSec ?? 0;
    endSec += durationSec;
    return { ...file, probe, offsetSec, durationSec };
  });
  return { ...version, files, durationSec: endSec };
}

/** What is inside an item's files: their tracks, chapters and timeline. */
@Injectable()
@Dependencies(
  MediaRepository,
  LocationsService,
  FfmpegService,
  EnrichmentService,
)
export class MediaService {
  #probing = new Map();
  #finderByKind = new Registry();
  #ffmpegDecoders;

  constructor(repository, locations, ffmpeg, enrichment) {
    this.repository = repository;
    this.locations = locations;
    this.ffmpeg = ffmpeg;
    this.enrichment = enrichment;
  }

  onModuleInit() {
    // Tracks are many and need a probe only to be played, so theirs waits.
    this.enrichment.addStep({
      name: 'probe',
      order: 10,
      kinds: VIDEO_FILE_KINDS,
      run: file => this.probeFile(file),
    });
  }

  /** For a kind that plays a proxy or a web address, `find` replaces `findStored`. */
  addKind(kind, find) {
    this.#finderByKind.set(kind, find);
  }

  versionsOf(itemId) {
    return this.repository.versionsOf([itemId]);
  }

  /** By item id, the best version of each item that has one, as stored. */
  async bestVersionsOf(itemIds) {
    const versions = await this.repository.versionsOf(itemIds);
    return keyBy(uniqBy(versions, 'itemId'), 'itemId');
  }

  /** A version and its files as stored: the best one, unless it is named. */
  async findStored(itemId, versionId) {
    return chooseVersion(await this.versionsOf(itemId), versionId);
  }

  /** The version to play. With `isOpening`, its files are about to be read. */
  async find(itemId, versionId, { isOpening = false } = {}) {
    const find = this.#finderByKind.get(await this.repository.kindOf(itemId));
    return find
      ? find(itemId, versionId, { isOpening })
      : this.findStored(itemId, versionId);
  }

  /**
   * The same, with each file probed and given its place on one timeline.
   * With `waitMs`, a file that is slow, unreadable or only online has a null `probe`.
   */
  async open(itemId, versionId, { waitMs } = {}) {
    const version = await this.find(itemId, versionId, { isOpening: true });
    const probes = version.files.map(
      file =>
        file.probe ??
        (waitMs === undefined
          ? this.probeFile(file)
          : nullAfter(waitMs, this.#probeIfOnDisk(file)).catch(() => null)),
    );
    return onOneTimeline(version, await Promise.all(probes));
  }

  /** The probe of `{ id, sourceId, path, revision }`, made once and stored. */
  probeFile(file) {
    const key = `${file.id}:${file.revision}`;
    if (!this.#probing.has(key)) {
      const forget = () => this.#probing.delete(key);
      this.#probing.set(key, this.#findProbe(file).finally(forget));
    }
    return this.#probing.get(key);
  }

  /** Whether opening any of these stored files would make a sync client download it. */
  async wouldDownload(files) {
    for (const file of files) {
      const { sourceId, path, companions, durationSec } = file;
      const location = await this.locations.of(sourceId);
      const isNeverOpened = playsFromProxy(path) && durationSec > 0;
      // A clip's frames, sound and proxy have a role, and subtitles have none.
      const played = companions.filter(companion => companion.role);
      for (const each of isNeverOpened ? played : [file, ...played]) {
        if (each.isOnlineOnly || (await location.isOnlineOnly(each.path))) {
          return true;
        }
      }
    }
    return false;
  }

  async requireOnDisk(files) {
    if (await this.wouldDownload(files)) {
      throw new OnlineOnlyError();
    }
  }

  /** The RAW formats that play only through a proxy that the camera made. */
  async undecodableFormats() {
    this.#ffmpegDecoders ??= String(await this.ffmpeg.run(['-decoders']));
    return this.#ffmpegDecoders.includes(' prores_raw ')
      ? CLOSED_FORMATS
      : [...CLOSED_FORMATS, PRORES_RAW];
  }

  /** Those of these clips that can be neither developed nor played from a proxy. */
  async unplayableClips(ids) {
    const formats = await this.undecodableFormats();
    return this.repository.clipsLackingProxies(ids, formats);
  }

  async #probeIfOnDisk(file) {
    return (await this.wouldDownload([file])) ? null : this.probeFile(file);
  }

  async #findProbe(file) {
    const stored = await this.repository.storedProbe(file);
    if (stored) {
      return stored;
    }
    const probe = await this.#inspect(file);
    if (!probe.video && probe.audio.length === 0) {
      throw new DamagedFileException();
    }
    await this.repository.saveProbe(file, probe);
    return probe;
  }

  async #inspect({ sourceId, path }) {
    const location = await this.locations.of(sourceId);
    const input = await location.ffmpegInput(path);
    try {
      return await probeInput(this.ffmpeg, input);
    } catch (error) {
      if (error.timedOut) {
        throw new ServiceUnavailableException(
          "The drive that holds this file isn't answering. Try again shortly.",
        );
      }
      // A file that is gone is reported as that, and not as damaged.
      await location.stat(path);
      throw error instanceof FfmpegError
        ? new DamagedFileException(error)
        : error;
    }
  }
}
