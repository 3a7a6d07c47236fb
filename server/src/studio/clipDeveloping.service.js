import { Dependencies, Injectable } from '@nestjs/common';
import { kindsWhere } from '../../../contract/kinds';
import { OriginalsService } from '../artwork/originals.service';
import { Log } from '../core/log';
import { nullAfter } from '../core/nullAfter';
import { EnrichmentService } from '../enrich/enrichment.service';
import { FileMissingError } from '../locations/sourceLocation';
import { MediaService } from '../media/media.service';
import { ClipsRepository } from './clips.repository';
import { DecodersService } from './developing/decoders.service';
import { DeveloperService } from './developing/developer.service';
import { ProxiesService } from './proxies.service';
import { StillDevelopingException, whyUnplayable } from './refusals';

// Enough for a short clip, and well inside the time that a phone waits.
const PLAY_WAITS_MS = 15_000;

/**
 * Decides when a RAW clip's proxy and thumbnail are developed, and reports the
 * progress. A clip here is `{ id, format, sourceName, version }`.
 */
@Injectable()
@Dependencies(
  ClipsRepository,
  MediaService,
  ProxiesService,
  DeveloperService,
  DecodersService,
  OriginalsService,
  EnrichmentService,
  Log,
)
export class ClipDevelopingService {
  constructor(
    repository,
    media,
    proxies,
    developer,
    decoders,
    originals,
    enrichment,
    log,
  ) {
    this.repository = repository;
    this.media = media;
    this.proxies = proxies;
    this.developer = developer;
    this.decoders = decoders;
    this.originals = originals;
    this.enrichment = enrichment;
    this.log = log;
  }

  onModuleInit() {
    this.originals.addOrigin('developed', (item, picture, { width }) =>
      this.#stillOf(item, width),
    );
    this.enrichment.addStep({
      name: 'proxy',
      order: 30,
      isHeavy: true,
      kinds: kindsWhere(kind => kind.isRaw),
      run: async ({ itemId }, signal) => {
        const clip = await this.clipOf(itemId);
        if (await this.#canDevelop(clip)) {
          await this.media.requireOnDisk(clip.version.files);
          await this.proxies.make(clip, signal);
        }
      },
    });
  }

  async clipOf(itemId) {
    const clip = await this.repository.find(itemId);
    const [version] = await this.media.versionsOf(itemId);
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
    const playsFrom = await this.decoders.playsFrom(clip.format);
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

  /** The files of a clip's proxy, waiting a little for one that is not made yet. */
  async proxyFilesOf(clip) {
    if (await this.proxies.isMade(clip)) {
      return this.proxies.make(clip);
    }
    const files = await this.proxies.whileAwaited(clip.id, () =>
      nullAfter(PLAY_WAITS_MS, this.#developNow(clip)),
    );
    if (!files) {
      throw new StillDevelopingException(
        this.proxies.progressOf(clip.id).fraction,
      );
    }
    return files;
  }

  async #canDevelop(clip) {
    return (await this.decoders.playsFrom(clip.format)) === 'developedProxy';
  }

  async #stillOf(item, width) {
    const clip = await this.clipOf(item.id);
    await this.media.requireOnDisk(clip.version.files);
    if (await this.#canDevelop(clip)) {
      return this.developer.still(clip.format, clip.version.files[0], width);
    }
    const firstFrame = { from: 'moment', atSec: 0 };
    return (await this.originals.open(item, firstFrame)).image;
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
