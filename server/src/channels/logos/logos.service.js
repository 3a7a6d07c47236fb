import {
  Dependencies,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { LOGO_FILLS } from '../../../../contract/logos';
import { TicketsService } from '../../access/tickets.service';
import { ArtworkService } from '../../artwork/artwork.service';
import { shortHash } from '../../core/shortHash';
import { ImagesService } from '../../images/images.service';
import { NoSuchChannelException } from '../noSuchChannel';
import { LogosRepository } from './logos.repository';

export const LOGO_TICKET = 'channelLogo';

const LOGO_PX = 256;
// Wide enough that a square from the middle of a still is sharp.
const ITEM_PICTURE_PX = 480;

/** A logo's name in an address, which changes whenever the logo does. */
export const revisionOf = ({ revision, symbol, color }) =>
  revision ?? `${symbol}-${color}`;

/** Keeps channels' logos, and gives any of them as a PNG. Callers check access. */
@Injectable()
@Dependencies(LogosRepository, TicketsService, ArtworkService, ImagesService)
export class LogosService {
  constructor(repository, tickets, artwork, images) {
    this.repository = repository;
    this.tickets = tickets;
    this.artwork = artwork;
    this.images = images;
  }

  /** Every channel's `{ id, number, name, logo }`. */
  all() {
    return this.repository.all();
  }

  /** A signed address, relative to the API's base. Null for a channel with no logo. */
  addressOf(viewer, { id, logo }) {
    if (!logo) {
      return null;
    }
    const ticket = this.tickets.issue(LOGO_TICKET, viewer, null, {
      details: { channelId: id, revision: revisionOf(logo) },
      isLasting: true,
    });
    return `channel-logos/${ticket}`;
  }

  async pictureOf(channelId, revision) {
    const { logo, picture } = (await this.repository.find(channelId)) ?? {};
    if (!logo || revisionOf(logo) !== revision) {
      throw new NotFoundException('That logo has been replaced.');
    }
    const fill = LOGO_FILLS[logo.color];
    return picture ?? this.images.symbolTile(logo.symbol, fill, LOGO_PX);
  }

  /**
   * Turns a `logoChoice` into what `store` takes, or refuses it, before its channel
   * is saved. Null means that the channel keeps the logo that it has.
   */
  async prepare(choice) {
    if (choice === undefined || choice?.revision !== undefined) {
      return null;
    }
    if (!choice?.itemId) {
      return { logo: choice };
    }
    const bytes = await this.artwork.copyOf(choice.itemId, ITEM_PICTURE_PX);
    return this.#fromPicture(bytes, 'cover');
  }

  /** Stores what `prepare` gave, and resolves to the channel with that logo. */
  async store(queries, channel, prepared) {
    if (!prepared) {
      return channel;
    }
    await this.repository.save(channel.id, prepared, queries);
    return { ...channel, logo: prepared.logo };
  }

  /** An uploaded logo is never cropped, since it may have lettering. */
  async upload(channelId, body) {
    if (!Buffer.isBuffer(body) || body.length === 0) {
      throw new UnprocessableEntityException('Send a picture file.');
    }
    await this.#replace(channelId, await this.#fromPicture(body, 'contain'));
  }

  remove(channelId) {
    return this.#replace(channelId, { logo: null });
  }

  async #replace(channelId, prepared) {
    if (!(await this.repository.save(channelId, prepared))) {
      throw new NoSuchChannelException();
    }
  }

  async #fromPicture(bytes, fit) {
    const image = await this.images.open(bytes, { width: ITEM_PICTURE_PX });
    const picture = await this.images.squareOf(image, LOGO_PX, fit);
    return { logo: { revision: shortHash(picture) }, picture };
  }
}
