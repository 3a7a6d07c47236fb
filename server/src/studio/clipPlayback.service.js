import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { EnrichmentService } from '../enrich/enrichment.service';
import { MediaService } from '../media/media.service';
import { ClipDevelopingService } from './clipDeveloping.service';
import { ClipsRepository } from './clips.repository';
import { DecodersService } from './developing/decoders.service';
import { cameraProxiesOf } from './proxyFiles';
import { JustArrivedException, whyUnplayable } from './refusals';

const RAW_CODECS = ['prores_raw', 'unknown'];

/** Gives playback and downloads a RAW clip's proxy in place of its own files. */
@Injectable()
@Dependencies(
  ClipsRepository,
  MediaService,
  ClipDevelopingService,
  DecodersService,
  EnrichmentService,
)
export class ClipPlaybackService {
  #probes = new LRUCache({
    max: 500,
    fetchMethod: (_revision, _stale, { context: file }) =>
      this.media.probeFile(file),
  });

  constructor(repository, media, developing, decoders, enrichment) {
    this.repository = repository;
    this.media = media;
    this.developing = developing;
    this.decoders = decoders;
    this.enrichment = enrichment;
  }

  onModuleInit() {
    this.media.addKind('rawClip', (...request) => this.#find(...request));
  }

  async #find(itemId, versionId, { isOpening }) {
    const version = await this.media.findStored(itemId, versionId);
    const clip = { ...(await this.repository.find(itemId)), version };
    if (isOpening && clip.id && !clip.format) {
      await this.#requirePlainVideo(version);
    }
    const playsFrom = await this.decoders.playsFrom(clip.format);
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
        : await this.developing.proxyFilesOf(clip);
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
}
