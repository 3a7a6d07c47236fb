import {
  Dependencies,
  ForbiddenException,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { describeCaller } from '../http/caller';
import {
  AccessService,
  requireConfirmed,
  requireOwner,
} from './access.service';
import { ACCESS } from './marks';
import { OpenAnswersService } from './openAnswers.service';
import { bearerTokenOf } from './secrets';

/** Refuses every request, unless its route's mark lets the caller in. */
@Injectable()
@Dependencies(Reflector, AccessService, OpenAnswersService)
export class AccessGuard {
  constructor(reflector, access, openAnswers) {
    this.reflector = reflector;
    this.access = access;
    this.openAnswers = openAnswers;
  }

  async canActivate(context) {
    const rule = this.reflector.get(ACCESS, context.getHandler());
    const request = context.switchToHttp().getRequest();
    if (!rule) {
      throw new ForbiddenException('This route is closed.');
    }
    if (rule.who === 'ticket') {
      // A Cast receiver is a web page on another origin.
      request.res.set('Access-Control-Allow-Origin', '*');
    }
    const admit = () =>
      rule.who === 'ticket'
        ? this.access.redeem(rule.purpose, request.params.ticket, rule)
        : this.#admitCaller(request, rule);
    if (request.method === 'GET') {
      this.openAnswers.watch(request.res, admit);
    }
    Object.assign(request, await admit());
    return true;
  }

  async #admitCaller(request, { who, mayBeWaiting }) {
    const token = bearerTokenOf(request);
    const viewer = token
      ? await this.access.identify(token, request.get('X-Profile-Id'))
      : null;

    if (who !== 'public' && !viewer) {
      throw new UnauthorizedException(
        'This device is not paired with the server.',
      );
    }
    if (!mayBeWaiting) {
      requireConfirmed(viewer);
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
    const isAway = !describeCaller(request).isAtHome;
    return { viewer: viewer && { ...viewer, isAway } };
  }
}
