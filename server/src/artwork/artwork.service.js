import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { ARTWORK_WIDTHS_PX } from '../../../contract/artwork';
import { ArtworkRepository } from './artwork.repository';
import { ArtworkPreparerService } from './artworkPreparer.service';
import { FramesService, KINDS_WITH_FRAMES } from './frames.service';
import { ImagesService } from '../images/images.service';
import { OriginalsService } from './originals.service';
import { RenditionsService } from './renditions.service';
import { UploadsService } from './uploads.service';

const picturesOf = ({ artwork, people }) => [
  ...Object.values(artwork),
  ...people.map(person => person.picture),
];

/** Serves items' pictures and keeps the owner's choices. Callers check access. */
@Injectable()
@Dependencies(
  ArtworkRepository,
  RenditionsService,
  ArtworkPreparerService,
  ImagesService,
  FramesService,
  UploadsService,
  OriginalsService,
)
export class ArtworkService {
  constructor(
    repository,
    renditions,
    preparer,
    images,
    frames,
    uploads,
    originals,
  ) {
    this.repository = repository;
    this.renditions = renditions;
    this.preparer = preparer;
    this.images = images;
    this.frames = frames;
    this.uploads = uploads;
    this.originals = originals;
  }

  /** `{ bytes, isStandIn }`. A stand-in is the best there is for the moment. */
  async picture({ itemId, revision, atSec }, width) {
    const cached = await this.renditions.cached(revision, width);
    if (cached) {
      return cached;
    }
    const item = await this.#require(itemId);
    const picture =
      atSec === undefined
        ? picturesOf(item).find(each => each?.revision === revision)
        : { from: 'moment', revision, atSec };
    const rendition = picture
      ? await this.renditions.makeOrStandIn(item, picture, width)
      : await this.renditions.standIn(revision);
    if (!rendition) {
      throw new NotFoundException('That picture has been replaced.');
    }
    return rendition;
  }

  /** Frames that `chooseFrame` would take, each `{ revision, atSec }`. */
  async candidateFrames(itemId) {
    const { kind } = await this.#require(itemId);
    const hasFrames =
      KINDS_WITH_FRAMES.includes(kind) &&
      !(await this.originals.areFramesOnline(itemId));
    return hasFrames ? this.frames.candidates(itemId) : [];
  }

  async chooseUpload(itemId, role, bytes) {
    await this.#require(itemId);
    await this.#choose(itemId, role, await this.images.open(bytes));
  }

  async chooseFrame(itemId, role, atSec) {
    await this.#choose(itemId, role, await this.frames.at(itemId, atSec));
  }

  /** Goes back to the picture that the scan found. */
  reset(itemId, role) {
    return this.#replace(itemId, role, null);
  }

  async #choose(itemId, role, image) {
    const bytes = await this.images.encode(image, ARTWORK_WIDTHS_PX.at(-1));
    await this.#replace(itemId, role, await this.uploads.add(bytes));
  }

  async #replace(itemId, role, picture) {
    const replaced = await this.repository.choose(itemId, role, picture);
    if (replaced) {
      await this.uploads.remove(replaced);
    }
    // With its source away the item goes without a placeholder, not with a wrong one.
    await this.preparer
      .refreshThumbhash(await this.#require(itemId))
      .catch(() => this.repository.saveThumbhash(itemId, null, null));
  }

  async #require(itemId) {
    const item = await this.repository.find(itemId);
    if (!item) {
      throw new NotFoundException('That item is not in the library.');
    }
    return item;
  }
}
