import {
  Dependencies,
  ForbiddenException,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AccessService, requireOwner } from './access.service';
import { ACCESS } from './marks';

/** Refuses every request, unless its route's mark lets the caller in. */
@Injectable()
@Dependencies(Reflector, AccessService)
export class AccessGuard {
  constructor(reflector, access) {
    this.reflector = reflector;
    this.access = access;
  }

  async canActivate(context) {
    const rule = this.reflector.get(ACCESS, context.getHandler());
    const request = context.switchToHttp().getRequest();
    if (!rule) {
      throw new ForbiddenException('This route is closed.');
    }
    if (rule.who === 'ticket') {
      await this.#admitTicket(request, rule.purpose);
    } else {
      await this.#admitCaller(request, rule.who);
    }
    return true;
  }

  async #admitTicket(request, purpose) {
    // A Cast receiver is a web page on another origin.
    request.res.set('Access-Control-Allow-Origin', '*');
    const { viewer, ticket } = await this.access.redeem(
      purpose,
      request.params.ticket,
    );
    request.viewer = viewer;
    request.ticket = ticket;
  }

  async #admitCaller(request, who) {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const viewer = token
      ? await this.access.identify(token, request.get('X-Profile-Id'))
      : null;
    request.viewer = viewer;

    if (who !== 'public' && !viewer) {
      throw new UnauthorizedException(
        'This device is not paired with the server.',
      );
    }
    if (['profile', 'owner'].includes(who) && !viewer.profile) {
      // The code tells the app to return to the Profile picker.
      throw new ForbiddenException({
        message: 'Open a profile on this device first.',
        code: 'profileNotOpen',
      });
    }
    if (who === 'owner') {
      requireOwner(viewer);
    }
  }
}
