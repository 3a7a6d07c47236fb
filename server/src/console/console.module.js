import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import difference from 'lodash/difference';
import { ConsoleGuard } from '../access/console.guard';
import { CutRefusedAnswersInterceptor } from '../access/cutRefusedAnswers.interceptor';
import { ArtworkController } from '../artwork/artwork.controller';
import { BackupsController } from '../backup/backups.controller';
import { LogosController } from '../channels/logos/logos.controller';
import { LogosConsoleController } from '../channels/logos/logosConsole.controller';
import { Log } from '../core/log';
import { IdentityController } from '../identity/identity.controller';
import { ImportsController } from '../imports/imports.controller';
import { DevicesController } from '../pairing/devices.controller';
import { InvitationsController } from '../pairing/invitations.controller';
import { PairingController } from '../pairing/pairing.controller';
import { OpmlController } from '../podcasts/opml.controller';
import { ProfilesController } from '../profiles/profiles.controller';
import { ScanController } from '../scanner/scan.controller';
import { RemovedSourcesController } from '../sources/removed.controller';
import { SourcesController } from '../sources/sources.controller';
import { RemovedSubscriptionsController } from '../subscriptions/removed/removed.controller';
import { SubscriptionsConsoleController } from '../subscriptions/subscriptionsConsole.controller';
import { ConsoleController } from './console.controller';
import { ConsoleRepository } from './console.repository';
import { ConsoleService } from './console.service';
import { PicturedItemsService } from './picturedItems.service';
import { StartOverController } from './startOver.controller';
import { StartOverRepository } from './startOver.repository';
import { StartOverService } from './startOver.service';

const CONTROLLERS = [
  BackupsController,
  ConsoleController,
  LogosConsoleController,
  StartOverController,
  SubscriptionsConsoleController,
  // These are the API's too. The console serves the routes that they mark as the owner's.
  ArtworkController,
  DevicesController,
  IdentityController,
  ImportsController,
  InvitationsController,
  LogosController,
  OpmlController,
  PairingController,
  ProfilesController,
  RemovedSourcesController,
  RemovedSubscriptionsController,
  ScanController,
  SourcesController,
];

const PROVIDERS = [
  ConsoleGuard,
  ConsoleRepository,
  ConsoleService,
  CutRefusedAnswersInterceptor,
  PicturedItemsService,
  StartOverRepository,
  StartOverService,
];

/** What a class lists in its `@Dependencies`. */
const dependenciesOf = Class => Reflect.getMetadata('design:paramtypes', Class);

/**
 * The console shares the API's own instance of everything else that it needs. Both
 * apps would call a shared service's lifecycle hooks, so those belong in its module.
 */
export const BORROWED_SERVICES = difference(
  [...CONTROLLERS, ...PROVIDERS].flatMap(dependenciesOf),
  PROVIDERS,
);

@Module({ controllers: CONTROLLERS, providers: PROVIDERS })
export class ConsoleModule {
  static beside(api) {
    const borrow = token => ({ provide: token, useValue: api.get(token) });
    return {
      module: ConsoleModule,
      providers: [
        { provide: APP_GUARD, useExisting: ConsoleGuard },
        ...[Log, ...BORROWED_SERVICES].map(borrow),
      ],
    };
  }
}
