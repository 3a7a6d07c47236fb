import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { createLocation } from '../locations/createLocation';
import { isLocationError, reasonFor } from '../core/locationErrors';
import { LoginsService } from '../locations/logins.service';
import { placeOf, HOSTED_KINDS } from '../locations/hostedKinds';

/** WebDAV folders and S3 buckets, for an owner who is entering one. */
@Injectable()
@Dependencies(LoginsService)
export class HostsService {
  constructor(logins) {
    this.logins = logins;
  }

  /**
   * Connects, and gives `{ location, isEmpty }` or a refusal that names the
   * cause. `earlier` is the stored location that this one replaces, if any.
   */
  async locate(kind, typed, earlier) {
    const { address, login: typedLogin } = HOSTED_KINDS[kind].read(typed);
    const place = { kind, ...address };
    const login = {
      ...this.#loginToKeep(earlier, place),
      ...omitBy(typedLogin, isNil),
    };
    try {
      const location = await createLocation({ ...place, login });
      const { isEmpty } = await location.test();
      return {
        location: { ...place, sealedLogin: this.logins.seal(login) },
        isEmpty,
      };
    } catch (error) {
      throw isLocationError(error)
        ? new UnprocessableEntityException(reasonFor(error))
        : error;
    }
  }

  /** A stored login goes only to the host that it was entered for. */
  #loginToKeep(earlier, place) {
    const isSameHost =
      earlier?.kind === place.kind &&
      placeOf(earlier).origin === placeOf(place).origin;
    return isSameHost ? this.logins.unseal(earlier.sealedLogin) : {};
  }
}
