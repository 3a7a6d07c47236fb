import { BadRequestException, Dependencies, Injectable } from '@nestjs/common';
import { frameChoice } from '../../../contract/artwork';
import { AccessService } from '../access/access.service';
import { ArtworkService } from './artwork.service';
import { ArtworkAddressesService } from './artworkAddresses.service';

/** The owner's choices of artwork, as they come from a phone. */
@Injectable()
@Dependencies(AccessService, ArtworkService, ArtworkAddressesService)
export class ArtworkChoicesService {
  constructor(access, artwork, addresses) {
    this.access = access;
    this.artwork = artwork;
    this.addresses = addresses;
  }

  async listFrames(viewer, itemId) {
    await this.access.requireItem(viewer, itemId);
    const frames = await this.artwork.candidateFrames(itemId);
    return frames.map(frame => ({
      atSec: frame.atSec,
      url: this.addresses.ofPicture(viewer, itemId, frame),
    }));
  }

  /** `body` is a picture's bytes, or `{ frameAtSec }`. */
  async choose(viewer, itemId, role, body) {
    await this.access.requireItem(viewer, itemId);
    if (Buffer.isBuffer(body) && body.length > 0) {
      return this.artwork.chooseUpload(itemId, role, body);
    }
    const { data, error } = frameChoice.safeParse(body);
    if (error) {
      throw new BadRequestException(error.issues[0].message);
    }
    return this.artwork.chooseFrame(itemId, role, data.frameAtSec);
  }

  async reset(viewer, itemId, role) {
    await this.access.requireItem(viewer, itemId);
    return this.artwork.reset(itemId, role);
  }
}
