import { Dependencies, Injectable } from '@nestjs/common';
import { TicketsService } from '../access/tickets.service';

export const ARTWORK_TICKET = 'artwork';

/**
 * Signed addresses of pictures, relative to the API's base. Each stays the same
 * until its picture changes, and takes `?width=` in pixels.
 */
@Injectable()
@Dependencies(TicketsService)
export class ArtworkAddressesService {
  constructor(tickets) {
    this.tickets = tickets;
  }

  /** `role` is 'primary', 'backdrop' or 'logo'. Null where there is none. */
  of(viewer, { id, artwork }, role = 'primary') {
    return this.ofPicture(viewer, id, artwork?.[role]);
  }

  ofPicture(viewer, itemId, picture) {
    if (!picture) {
      return null;
    }
    const ticket = this.tickets.issue(ARTWORK_TICKET, viewer, itemId, {
      details: { revision: picture.revision, atSec: picture.atSec },
      isLasting: true,
    });
    return `artwork/${ticket}`;
  }
}
