import { buffer } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import { kindsWhere } from '../../../../contract/kinds';
import { shortHash } from '../../core/shortHash';
import { FfmpegService, FfmpegError } from '../../ffmpeg/ffmpeg.service';
import { GatewayService } from '../../gateway/gateway.service';
import { LocationsService } from '../../locations/locations.service';
import { MediaService } from '../../media/media.service';
import { probeInput } from '../../media/probeInput';
import { DamagedFileException } from '../../media/unplayable';
import { SubscribedItemsRepository } from '../subscribedItems.repository';
import { fragmentStarts, INDEX_WITHIN_BYTES } from './fragmentStarts';
import { OpenFilesService, pathOf } from './openFiles.service';
import { WEB_LOCATION_ID, WebLocation } from './webLocation';

const WEB_KINDS = kindsWhere(kind => kind.subscription && kind.isEpisode);

const extensionFor = ({ container, video }) =>
  container === 'mp4' && !video ? 'm4a' : container;

/**
 * Gives a podcast episode or a YouTube video a version, so that it is played,
 * converted and downloaded just as a file of the library is.
 */
@Injectable()
@Dependencies(
  OpenFilesService,
  SubscribedItemsRepository,
  MediaService,
  LocationsService,
  GatewayService,
  FfmpegService,
)
export class WebVersionsService {
  #versionByOpening = new WeakMap();

  constructor(files, items, media, locations, gateway, ffmpeg) {
    this.files = files;
    this.items = items;
    this.media = media;
    this.locations = locations;
    this.location = new WebLocation(files, gateway);
    this.ffmpeg = ffmpeg;
  }

  onModuleInit() {
    this.locations.add(WEB_LOCATION_ID, this.location);
    for (const kind of WEB_KINDS) {
      this.media.addKind(kind, itemId => this.#find(itemId));
    }
  }

  /** A file that fails or changes while it is probed is opened once more. */
  async #find(itemId) {
    const first = await this.files.of(itemId);
    await this.#versionOf(itemId, first).catch(() => {});
    return this.#versionOf(itemId, await this.files.of(itemId));
  }

  #versionOf(itemId, opened) {
    if (!this.#versionByOpening.has(opened)) {
      const version = this.#describe(itemId, opened);
      this.#versionByOpening.set(opened, version);
      version.catch(() => this.files.forget(pathOf(itemId, 'media')));
    }
    return this.#versionByOpening.get(opened);
  }

  async #describe(itemId, { media, sound, chapters }) {
    const { probe, ...parts } = sound
      ? await this.#probeApart(itemId)
      : { probe: await this.#probe(pathOf(itemId, 'media')) };
    const size = media.size + (sound?.size ?? 0);
    // Feeds misstate lengths, and finishing an episode is judged by its length.
    await this.items.noteDuration(itemId, probe.durationSec);
    const file = {
      ...parts,
      id: itemId,
      sourceId: WEB_LOCATION_ID,
      path: pathOf(itemId, 'media', extensionFor(probe)),
      size,
      revision: shortHash(`${itemId}:${size}`),
      companions: [],
      durationSec: probe.durationSec,
      probe: { ...probe, subtitles: [], chapters: chapters ?? probe.chapters },
    };
    return {
      id: itemId,
      isWeb: true,
      label: null,
      introStartSec: null,
      introEndSec: null,
      creditsStartSec: null,
      files: [file],
    };
  }

  /** The picture's file, with the tracks of the sound's file as a second input. */
  async #probeApart(itemId) {
    const [path, soundPath] = [
      pathOf(itemId, 'media'),
      pathOf(itemId, 'sound'),
    ];
    const [picture, sound, opening] = await Promise.all([
      this.#probe(path),
      this.#probe(soundPath),
      this.location.openStream(path, { end: INDEX_WITHIN_BYTES }).then(buffer),
    ]);
    const probe = {
      ...picture,
      bitrate: picture.bitrate + sound.bitrate,
      audio: sound.audio.map(track => ({ ...track, inputNo: 1 })),
    };
    return { probe, soundPath, keyframesSec: fragmentStarts(opening) };
  }

  async #probe(path) {
    const probe = await probeInput(
      this.ffmpeg,
      await this.location.ffmpegInput(path),
    ).catch(error => {
      throw error instanceof FfmpegError
        ? new DamagedFileException(error)
        : error;
    });
    if (!probe.durationSec || (!probe.video && probe.audio.length === 0)) {
      throw new DamagedFileException();
    }
    return probe;
  }
}
