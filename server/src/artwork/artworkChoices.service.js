import { BadRequestException, Dependencies, Injectable } from '@nestjs/common';
import { ARTWORK_WIDTHS_PX, frameChoice } from '../../../contract/artwork';
import { AccessService } from '../access/access.service';
import { ImagesService } from '../images/images.service';
import { ArtworkRepository } from './artwork.repository';
import { ArtworkAddressesService } from './artworkAddresses.service';
import { ArtworkPreparerService } from './artworkPreparer.service';
import { FramesService, KINDS_WITH_FRAMES } from './frames.service';
import { UploadsService } from './uploads.service';

/** Keeps the pictures that the owner chooses for items. */
@Injectable()
@Dependencies(
  ArtworkRepository,
  AccessService,
  ArtworkAddressesService,
  ArtworkPreparerService,
  ImagesService,
  FramesService,
  UploadsService,
)
export class ArtworkChoicesService {
  constructor(
    repository,
    access,
    addresses,
    preparer,
    images,
    frames,
    uploads,
  ) {
    this.repository = repository;
    this.access = access;
    this.addresses = addresses;
    this.preparer = preparer;
    this.images = images;
    this.frames = frames;
    this.uploads = uploads;
  }

  async listFrames(viewer, itemId) {
    const { kind } = await this.access.requireItem(viewer, itemId);
    const hasFrames =
      KINDS_WITH_FRAMES.includes(kind) &&
      !(await this.frames.wouldDownload(itemId));
    const frames = hasFrames ? await this.frames.candidates(itemId) : [];
    return frames.map(frame => ({
      atSec: frame.atSec,
      url: this.addresses.ofPicture(viewer, itemId, frame),
    }));
  }

  /** `body` is a picture's bytes, or `{ frameAtSec }`. */
  async choose(viewer, itemId, role, body) {
    await this.access.requireItem(viewer, itemId);
    const image = await this.#imageOf(itemId, body);
    const bytes = await this.images.encode(image, ARTWORK_WIDTHS_PX.at(-1));
    await this.#replace(itemId, role, await this.uploads.add(bytes));
  }

  /** Goes back to the picture that the scan found. */
  async reset(viewer, itemId, role) {
    await this.access.requireItem(viewer, itemId);
    await this.#replace(itemId, role, null);
  }

  #imageOf(itemId, body) {
    if (Buffer.isBuffer(body) && body.length > 0) {
      return this.images.open(body);
    }
    const { data, error } = frameChoice.safeParse(body);
    if (error) {
      throw new BadRequestException(error.issues[0].message);
    }
    return this.frames.at(itemId, data.frameAtSec);
  }

  async #replace(itemId, role, picture) {
    const replaced = await this.repository.choose(itemId, role, picture);
    if (replaced) {
      await this.uploads.remove(replaced);
    }
    // If the source is offline, the item gets no placeholder rather than a wrong one.
    await this.preparer
      .refreshThumbhash(await this.repository.find(itemId))
      .catch(() => this.repository.saveThumbhash(itemId, null, null));
  }
}
