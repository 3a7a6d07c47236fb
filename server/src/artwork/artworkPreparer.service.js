import { Dependencies, Injectable } from '@nestjs/common';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { LRUCache } from 'lru-cache';
import { kindsWhere } from '../../../contract/kinds';
import { EnrichmentService } from '../enrich/enrichment.service';
import { foldName } from '../reading/text';
import { ArtworkRepository } from './artwork.repository';
import { isOneColour } from './artworkType';
import { ImagesService } from '../images/images.service';
import { RenditionsService } from './renditions.service';

// Wide enough for every tile, so that browsing never has to wake a drive.
const TILE_WIDTH_PX = 780;
const PHOTO_TILE_WIDTH_PX = 480;

/** Makes each item's pictures and its placeholder before anyone asks. */
@Injectable()
@Dependencies(
  ArtworkRepository,
  RenditionsService,
  ImagesService,
  EnrichmentService,
)
export class ArtworkPreparerService {
  // An album's tracks follow one another with the same cover.
  #recentThumbhashes = new LRUCache({ max: 8 });

  constructor(repository, renditions, images, enrichment) {
    this.repository = repository;
    this.renditions = renditions;
    this.images = images;
    this.enrichment = enrichment;
  }

  onModuleInit() {
    this.enrichment.addStep({
      name: 'artwork',
      order: 20,
      kinds: kindsWhere(kind => kind.hasFiles),
      run: file => this.#prepareWithParents(file),
    });
  }

  /** Brings the placeholder in line with the item's primary picture. */
  async refreshThumbhash(item) {
    const { primary } = item.artwork;
    const revision = primary?.revision ?? null;
    if (item.thumbhashOf !== revision) {
      const thumbhash = primary ? await this.#thumbhashOf(item, primary) : null;
      await this.repository.saveThumbhash(item.id, thumbhash, revision);
    }
  }

  /** A series, an album and an artist have no file, so they are prepared with their children. */
  async #prepareWithParents({ itemId, sourceId }) {
    const items = await this.repository.findWithParent(itemId);
    const artistKeys = items.flatMap(item => item.artists).map(foldName);
    if (artistKeys.length > 0) {
      items.push(...(await this.repository.findArtists(sourceId, artistKeys)));
    }
    const failures = [];
    for (const item of items) {
      await this.#prepare(item).catch(error => failures.push(error));
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  }

  async #prepare(item) {
    await this.refreshThumbhash(item);
    const { backdrop, logo, season } = item.artwork;
    for (const picture of [backdrop, logo, season].filter(Boolean)) {
      await this.#makeTile(item, picture);
    }
    await this.#noteBlankFrames(item);
  }

  async #noteBlankFrames(item) {
    const blank = [];
    for (const picture of uniqBy(Object.values(item.artwork), 'revision')) {
      if (
        picture.from === 'frame' &&
        isOneColour(await this.#thumbhashOf(item, picture))
      ) {
        blank.push(picture.revision);
      }
    }
    if (!isEqual(blank, item.blankFrames)) {
      await this.repository.saveBlankFrames(item.id, blank);
    }
  }

  async #thumbhashOf(item, picture) {
    if (!this.#recentThumbhashes.has(picture.revision)) {
      const { bytes } = await this.#makeTile(item, picture);
      this.#recentThumbhashes.set(
        picture.revision,
        await this.images.thumbhashOf(bytes),
      );
    }
    return this.#recentThumbhashes.get(picture.revision);
  }

  #makeTile(item, picture) {
    const width = item.kind === 'photo' ? PHOTO_TILE_WIDTH_PX : TILE_WIDTH_PX;
    return this.renditions.make(item, picture, width, { isBackground: true });
  }
}
