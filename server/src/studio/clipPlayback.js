import { setTimeout as sleep } from 'node:timers/promises';
import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Originals } from '../artwork/originals';
import { Log } from '../core/log';
import { Enrichment } from '../enrich/enrichment';
import { FileMissingError } from '../locations/sourceLocation';
import { MediaRepository } from '../media/media.repository';
import { MediaService } from '../media/media.service';
import {
  CLOSED_FORMATS,
  DEVELOPED_FORMATS,
  isRawFormat,
  PRORES_RAW,
} from '../reading/clips/formats';
import { ClipsRepository } from './clips.repository';
import { Decoders } from './developing/decoders';
import { Developer } from './developing/developer';
import { Proxies } from './proxies';
import { cameraProxiesOf } from './proxyFiles';
import {
  NEEDS_NEWER_FFMPEG,
  needsCameraProxy,
  StillDevelopingException,
} from './refusals';

// Enough for a short clip, and well inside the time that a phone waits.
const PLAY_WAITS_MS = 15_000;

/**
 * Has a RAW clip played, pictured and downloaded from its proxy, through the
 * same paths as any video. A clip here is `{ id, format, sourceName, version }`.
 */
@Injectable()
@Dependencies(
  ClipsRepository,
  MediaRepository,
  MediaService,
  Proxies,
  Developer,
  Decoders,
  Originals,
  Enrichment,
  Log,
)
export class ClipPlayback {
  #probes = new LRUCache({
    max: 500,
    fetchMethod: (_revision, _stale, { context: file }) =>
      this.media.probeFile(file),
  });

  constructor(
    repository,
    versions,
    media,
    proxies,
    developer,
    decoders,
    originals,
    enrichment,
    log,
  ) {
    this.repository = repository;
    this.versions = versions;
    this.media = media;
    this.proxies = proxies;
    this.developer = developer;
    this.decoders = decoders;
    this.originals = originals;
    this.enrichment = enrichment;
    this.log = log;
  }

  onModuleInit() {
    this.media.playThrough((version, itemId) =>
      this.#toPlayable(version, itemId),
    );
    this.originals.addOrigin('developed', async item => {
      const { format, version } = await this.clipOf(item.id);
      return this.developer.still(format, version.files[0]);
    });
    this.enrichment.addStep({
      name: 'proxy',
      order: 30,
      kinds: ['rawClip'],
      run: async ({ itemId }, signal) => {
        const clip = await this.clipOf(itemId);
        if (await this.#canDevelop(clip)) {
          await this.proxies.make(clip, signal);
        }
      },
    });
  }

  async clipOf(itemId) {
    const clip = await this.repository.find(itemId);
    const [version] = await this.versions.versionsOf(itemId);
    if (!clip || !version?.files) {
      throw new FileMissingError();
    }
    return { ...clip, version };
  }

  /** `{ state, fraction?, reason? }`: 'ready', 'unplayable', or a proxy's progress. */
  async stateOf(clip) {
    const reason = await this.#whyUnplayable(clip);
    if (reason) {
      return { state: 'unplayable', reason };
    }
    const progress = this.proxies.progressOf(clip.id);
    const lacksProxy =
      DEVELOPED_FORMATS.includes(clip.format) &&
      !(await this.proxies.isMade(clip));
    return lacksProxy ? progress : { state: 'ready' };
  }

  /** Starts on a clip's proxy ahead of the others, if it needs one. */
  async hurry(clip) {
    if (await this.#canDevelop(clip)) {
      this.#developNow(clip);
    }
  }

  async #canDevelop(clip) {
    return (
      DEVELOPED_FORMATS.includes(clip.format) &&
      !(await this.#whyUnplayable(clip))
    );
  }

  async #whyUnplayable({ format, version }) {
    if (CLOSED_FORMATS.includes(format)) {
      return cameraProxiesOf(version).length > 0
        ? null
        : needsCameraProxy(format);
    }
    const lacksDecoder =
      format === PRORES_RAW && !(await this.decoders.hasProResRaw());
    return lacksDecoder ? NEEDS_NEWER_FFMPEG : null;
  }

  async #toPlayable(version, itemId) {
    const clip = { ...(await this.repository.find(itemId)), version };
    if (!isRawFormat(clip.format)) {
      return version;
    }
    const reason = await this.#whyUnplayable(clip);
    if (reason) {
      throw new UnprocessableEntityException(reason);
    }
    const files = CLOSED_FORMATS.includes(clip.format)
      ? cameraProxiesOf(version)
      : await this.#developedFilesOf(clip);
    return {
      ...version,
      files: await Promise.all(files.map(file => this.#probed(file))),
    };
  }

  /** A proxy has no row to keep its probe on. Probing one that is online would download it. */
  async #probed(file) {
    return file.isOnlineOnly
      ? file
      : {
          ...file,
          probe: await this.#probes.fetch(file.revision, { context: file }),
        };
  }

  async #developedFilesOf(clip) {
    if (await this.proxies.isMade(clip)) {
      return this.proxies.make(clip);
    }
    const files = await Promise.race([
      this.#developNow(clip),
      sleep(PLAY_WAITS_MS, null, { ref: false }),
    ]);
    if (!files) {
      throw new StillDevelopingException(
        this.proxies.progressOf(clip.id).fraction,
      );
    }
    return files;
  }

  #developNow(clip) {
    // From here on the background step carries it on, also after a restart.
    this.enrichment.noteOpened(clip.version.files);
    const made = this.proxies.make(clip);
    made.catch(err =>
      this.log.warn({ err, itemId: clip.id }, 'A proxy was not made'),
    );
    return made;
  }
}
