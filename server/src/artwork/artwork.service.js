import {
  Dependencies,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { ArtworkRepository } from './artwork.repository';
import { RenditionsService } from './renditions.service';

const picturesOf = ({ artwork, people }) => [
  ...Object.values(artwork),
  ...people.map(person => person.picture),
];

/** Serves items' pictures. Callers check access. */
@Injectable()
@Dependencies(ArtworkRepository, RenditionsService)
export class ArtworkService {
  constructor(repository, renditions) {
    this.repository = repository;
    this.renditions = renditions;
  }

  /** `{ bytes, isStandIn }`. A stand-in shows while the real picture is out of reach. */
  async picture({ itemId, revision, atSec }, width) {
    const cached = await this.renditions.cached(revision, width);
    if (cached) {
      return cached;
    }
    const item = await this.repository.find(itemId);
    if (!item) {
      throw new NotFoundException('That item is not in the library.');
    }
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

  /** The bytes of an item's poster, cover or still, for keeping elsewhere. */
  async copyOf(itemId, width) {
    const item = await this.repository.find(itemId);
    const picture = item?.artwork.primary;
    if (!picture) {
      throw new UnprocessableEntityException(
        'That picture is no longer in the library. Choose another.',
      );
    }
    const { bytes } = await this.renditions.makeOrStandIn(item, picture, width);
    return bytes;
  }
}
