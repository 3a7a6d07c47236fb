import {
  Dependencies,
  ForbiddenException,
  Injectable,
  SetMetadata,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AccessRepository } from './access.repository';
import { ACCESS } from './marks';

const FOR_CONSOLE = 'porchlight:console';

/** Marks a controller as the console's own. The API's guard would refuse it. */
export const ForConsole = () => SetMetadata(FOR_CONSOLE, true);

const OWNER_WITHOUT_PROFILE = {
  id: null,
  isOwner: true,
  ageLimit: null,
  allowUnrated: true,
  sourceIds: null,
};

/** Whoever sits at the server's computer may do what an owner may, with no device. */
@Injectable()
@Dependencies(Reflector, AccessRepository)
export class ConsoleGuard {
  constructor(reflector, repository) {
    this.reflector = reflector;
    this.repository = repository;
  }

  async canActivate(context) {
    const isOpen =
      this.reflector.get(FOR_CONSOLE, context.getClass()) ||
      this.reflector.get(ACCESS, context.getHandler())?.who === 'owner';
    if (!isOpen) {
      throw new ForbiddenException('This route is for phones.');
    }
    context.switchToHttp().getRequest().viewer = {
      ...(await this.repository.editionLimits()),
      deviceId: null,
      profile: OWNER_WITHOUT_PROFILE,
    };
    return true;
  }
}
