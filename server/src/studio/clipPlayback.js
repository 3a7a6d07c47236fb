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
  isRawFormat,
  PRORES_RAW,
} from '../reading/clips/formats';
import { ClipsRepository } from './clips.repository';
import { Decoders } from './developing/decoders';
import { Developer } from './developing/developer';
import { Proxies } from './proxies';
import { cameraProxiesOf } from './proxyFiles';
import {
  JustArrivedException,
  lacksDecoder,
  StillDevelopingException,
} from './refusals';

// Enough for a short clip, and well inside the time that a phone waits.
const PLAY_WAITS_MS = 15_000;
const RAW_CODECS = ['prores_raw', 'unknown'];

const whyUnplayable = ({ format, version }, playsFrom) =>
  playsFrom === 'cameraProxy' && cameraProxiesOf(version).length === 0
    ? lacksDecoder(format)
    : null;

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
    this.media.playThrough((version, itemId, options) =>
      this.#toPlayable(version, itemId, options),
    );
    this.originals.addOrigin('developed', item => this.#stillOf(item));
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

  /**
   * `{ playsFrom, state, fraction?, reason? }`. The state is 'ready', 'unplayable'
   * or a proxy's progress.
   */
  async stateOf(clip) {
    const playsFrom = await this.#playsFrom(clip);
    const reason = whyUnplayable(clip, playsFrom);
    if (reason) {
      return { playsFrom, state: 'unplayable', reason };
    }
    const progress = this.proxies.progressOf(clip.id);
    const lacksProxy =
      playsFrom === 'developedProxy' && !(await this.proxies.isMade(clip));
    return { playsFrom, ...(lacksProxy ? progress : { state: 'ready' }) };
  }

  /** Starts on a clip's proxy ahead of the others, if it needs one. */
  async hurry(clip) {
    if (await this.#canDevelop(clip)) {
      this.#developNow(clip);
    }
  }

  /** The RAW formats that play only through a proxy that the camera made. */
  async undecodableFormats() {
    return (await this.decoders.hasProResRaw())
      ? CLOSED_FORMATS
      : [...CLOSED_FORMATS, PRORES_RAW];
  }

  async #playsFrom({ format }) {
    if (!isRawFormat(format)) {
      return 'original';
    }
    return (await this.undecodableFormats()).includes(format)
      ? 'cameraProxy'
      : 'developedProxy';
  }

  async #canDevelop(clip) {
    return (await this.#playsFrom(clip)) === 'developedProxy';
  }

  async #stillOf(item) {
    const clip = await this.clipOf(item.id);
    if (await this.#canDevelop(clip)) {
      return this.developer.still(clip.format, clip.version.files[0]);
    }
    const { image } = await this.originals.open(item, {
      from: 'moment',
      atSec: 0,
    });
    return image.png().toBuffer();
  }

  async #toPlayable(version, itemId, { isOpening }) {
    const clip = { ...(await this.repository.find(itemId)), version };
    if (isOpening && clip.id && !clip.format) {
      await this.#requirePlainVideo(version);
    }
    const playsFrom = await this.#playsFrom(clip);
    if (playsFrom === 'original') {
      return version;
    }
    const reason = whyUnplayable(clip, playsFrom);
    if (reason) {
      throw new UnprocessableEntityException(reason);
    }
    const files =
      playsFrom === 'cameraProxy'
        ? cameraProxiesOf(version)
        : await this.#developedFilesOf(clip);
    return {
      ...version,
      files: await Promise.all(files.map(file => this.#probed(file))),
    };
  }

  /** The name of an online-only .mov or .mxf does not say whether it is RAW. */
  async #requirePlainVideo({ files }) {
    const { video } = await this.media
      .probeFile(files[0])
      .finally(() => this.enrichment.noteOpened(files));
    if (!video || RAW_CODECS.includes(video.codec)) {
      throw new JustArrivedException();
    }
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
