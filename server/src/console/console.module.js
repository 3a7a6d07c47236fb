import { Module, Scope } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessService } from '../access/access.service';
import { LimitsStamp } from '../access/limitsStamp';
import { OpenAnswers } from '../access/openAnswers';
import { ArtworkController } from '../artwork/artwork.controller';
import { ArtworkService } from '../artwork/artwork.service';
import { ArtworkChoices } from '../artwork/artworkChoices';
import { BackupsController } from '../backup/backups.controller';
import { BackupsService } from '../backup/backups.service';
import { FolderChoice } from '../backup/folderChoice';
import { Restorer } from '../backup/restorer';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { Database } from '../core/database';
import { Log } from '../core/log';
import { IdentityController } from '../identity/identity.controller';
import { IdentityService } from '../identity/identity.service';
import { DevicesController } from '../pairing/devices.controller';
import { DevicesService } from '../pairing/devices.service';
import { InvitationsController } from '../pairing/invitations.controller';
import { PairingController } from '../pairing/pairing.controller';
import { PairingRepository } from '../pairing/pairing.repository';
import { PairingService } from '../pairing/pairing.service';
import { NowPlaying } from '../playback/nowPlaying';
import { OpmlController } from '../podcasts/opml.controller';
import { OpmlImport } from '../podcasts/opmlImport';
import { ProfilesController } from '../profiles/profiles.controller';
import { ProfilesService } from '../profiles/profiles.service';
import { SessionsService } from '../profiles/sessions.service';
import { ScanController } from '../scanner/scan.controller';
import { Scanner } from '../scanner/scanner';
import { SearchService } from '../search/search.service';
import { FoldersService } from '../sources/folders.service';
import { RemovedSourcesController } from '../sources/removed.controller';
import { RemovedSourcesService } from '../sources/removed.service';
import { SourcesController } from '../sources/sources.controller';
import { SourcesService } from '../sources/sources.service';
import { RemovedSubscriptionsController } from '../subscriptions/removed/removed.controller';
import { RemovedSubscriptions } from '../subscriptions/removed/removed.service';
import { SubscriptionList } from '../subscriptions/subscriptionList';
import { SubscriptionsService } from '../subscriptions/subscriptions.service';
import { SubscriptionsConsoleController } from '../subscriptions/subscriptionsConsole.controller';
import { ConsoleController } from './console.controller';
import { ConsoleGuard } from '../access/console.guard';
import { ConsoleRepository } from './console.repository';
import { API_SERVER, ConsoleService } from './console.service';
import { PicturedItems } from './picturedItems';
import { StartOverController } from './startOver.controller';
import { StartOverRepository } from './startOver.repository';
import { StartOverService } from './startOver.service';

/** The console serves the routes that these mark as the owner's. */
const BORROWED_CONTROLLERS = [
  ArtworkController,
  DevicesController,
  IdentityController,
  InvitationsController,
  OpmlController,
  PairingController,
  ProfilesController,
  RemovedSourcesController,
  RemovedSubscriptionsController,
  ScanController,
  SourcesController,
];

const BORROWED_SERVICES = [
  AccessService,
  ArtworkChoices,
  ArtworkService,
  BackupsService,
  Clock,
  Config,
  Database,
  DevicesService,
  FolderChoice,
  FoldersService,
  IdentityService,
  LimitsStamp,
  NowPlaying,
  OpenAnswers,
  OpmlImport,
  PairingRepository,
  PairingService,
  ProfilesService,
  RemovedSourcesService,
  RemovedSubscriptions,
  Restorer,
  Scanner,
  SearchService,
  SessionsService,
  SourcesService,
  SubscriptionList,
  SubscriptionsService,
];

@Module({
  controllers: [
    BackupsController,
    ConsoleController,
    StartOverController,
    SubscriptionsConsoleController,
    ...BORROWED_CONTROLLERS,
  ],
  providers: [
    ConsoleRepository,
    ConsoleService,
    PicturedItems,
    StartOverRepository,
    StartOverService,
    { provide: APP_GUARD, useClass: ConsoleGuard, scope: Scope.REQUEST },
  ],
})
export class ConsoleModule {
  static beside(api) {
    // Nest calls no lifecycle hook on what is request-scoped, so the API stays
    // the only one to start and stop these services.
    const borrow = service => ({
      provide: service,
      useFactory: () => api.get(service),
      scope: Scope.REQUEST,
    });
    return {
      module: ConsoleModule,
      providers: [
        { provide: Log, useValue: api.get(Log) },
        { provide: API_SERVER, useValue: api.getHttpServer() },
        ...BORROWED_SERVICES.map(borrow),
      ],
    };
  }
}
