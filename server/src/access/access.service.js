import {
  Dependencies,
  ForbiddenException,
  Injectable,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import { AccessRepository } from './access.repository';
import { digestOf } from './secrets';
import { TicketsService } from './tickets.service';

export function requireOwner(viewer) {
  if (!viewer.profile?.isOwner) {
    throw new ForbiddenException("Only the household's owner can do that.");
  }
}

/** An app gives up its token after a 401, and a stored PIN after a 403. After a 503 it tries again. */
export function requireConfirmed(viewer) {
  if (viewer?.isWaiting) {
    throw new ServiceUnavailableException({
      message:
        "The server was restored from a backup. Ask the owner to confirm this phone, under Devices on the server's console or on their own phone.",
      code: 'deviceWaiting',
    });
  }
}

@Injectable()
@Dependencies(AccessRepository, TicketsService)
export class AccessService {
  constructor(repository, tickets) {
    this.repository = repository;
    this.tickets = tickets;
  }

  /** The viewer behind a device token, or null. */
  async identify(token, profileId) {
    const found = await this.repository.viewerByToken(
      digestOf(token),
      profileId,
    );
    if (found?.wasAway) {
      await this.repository.markSeen(found.deviceId);
    }
    return found;
  }

  /** The viewer that a device would be with this profile open, to tell what is hidden from it. */
  async viewerAs({ deviceId }, profileId) {
    const viewer = await this.repository.viewerByIds(deviceId, profileId);
    if (!viewer?.profile) {
      throw new NotFoundException('That profile no longer exists.');
    }
    return viewer;
  }

  /**
   * The viewer that a device was when it had this profile open. Show it
   * nothing, since the profile may have been taken off the device.
   */
  async formerViewer({ deviceId }, profileId) {
    const viewer = await this.repository.formerViewer(deviceId, profileId);
    if (!viewer?.profile) {
      throw new ForbiddenException('Open that profile on this device first.');
    }
    return viewer;
  }

  async redeem(purpose, ticket, { hasItem = true } = {}) {
    const { deviceId, profileId, itemId, details } = this.tickets.read(
      purpose,
      ticket,
    );
    const viewer = await this.repository.viewerIfOnceOpened(
      deviceId,
      profileId,
    );
    if (!viewer?.profile) {
      throw new ForbiddenException(
        'This address belongs to a device or profile that was signed out.',
      );
    }
    requireConfirmed(viewer);
    if (hasItem) {
      await this.requireItem(viewer, itemId);
    }
    return { viewer, ticket: { ...details, itemId } };
  }

  /**
   * `{ id, kind, title, parentId, durationSec, missing }` of an item that the
   * viewer may see. A hidden item gets the same 404 as an unknown id.
   * With `mayBeMissing`, an item that was merged into another gives that other.
   */
  async requireItem(viewer, itemId, { mayBeMissing = false } = {}) {
    const item = await this.repository.allowedItem(viewer, itemId, {
      followsMerge: mayBeMissing,
    });
    if (!item) {
      throw new NotFoundException('That item is not in the library.');
    }
    if (item.missing && !mayBeMissing) {
      throw new NotFoundException(
        'The file is missing. It may have been moved or deleted on the server.',
      );
    }
    return item;
  }
}
