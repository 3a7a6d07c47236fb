import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { LIMITS_STAMP } from '../../../contract/profileLimits';

/**
 * Marks every answer to a paired device, so that any call tells a phone when to
 * ask again about PINs, lockouts, limits and ratings.
 */
@Injectable()
export class LimitsStampInterceptor {
  #value = randomUUID();

  renew() {
    this.#value = randomUUID();
  }

  putOn({ viewer, res: response }) {
    if (viewer && !response.headersSent) {
      response.set(LIMITS_STAMP, this.#value);
    }
  }

  intercept(context, handler) {
    this.putOn(context.switchToHttp().getRequest());
    return handler.handle();
  }
}
