import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessService } from '../access/access.service';
import { LimitsStampInterceptor } from '../access/limitsStamp.interceptor';
import { OpenAnswersService } from '../access/openAnswers.service';
import { ArtworkController } from '../artwork/artwork.controller';
import { ArtworkService } from '../artwork/artwork.service';
import { ArtworkChoicesService } from '../artwork/artworkChoices.service';
import { BackupsController } from '../backup/backups.controller';
import { BackupsService } from '../backup/backups.service';
import { FolderChoiceService } from '../backup/folderChoice.service';
import { RestorerService } from '../backup/restorer.service';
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
import { PairingService } from '../pairing/pairing.service';
import { NowPlayingService } from '../playback/nowPlaying.service';
import { OpmlController } from '../podcasts/opml.controller';
import { OpmlImportService } from '../podcasts/opmlImport.service';
import { ProfilesController } from '../profiles/profiles.controller';
import { ProfilesService } from '../profiles/profiles.service';
import { ProfileSessionsService } from '../profiles/profileSessions.service';
import { ScanController } from '../scanner/scan.controller';
import { ScannerService } from '../scanner/scanner.service';
import { SearchService } from '../search/search.service';
import { FoldersService } from '../sources/folders.service';
import { RemovedSourcesController } from '../sources/removed.controller';
import { RemovedSourcesService } from '../sources/removed.service';
import { SourcesController } from '../sources/sources.controller';
import { SourcesService } from '../sources/sources.service';
import { RemovedSubscriptionsController } from '../subscriptions/removed/removed.controller';
import { RemovedSubscriptionsService } from '../subscriptions/removed/removed.service';
import { SubscriptionListService } from '../subscriptions/subscriptionList.service';
import { SubscriptionsService } from '../subscriptions/subscriptions.service';
import { SubscriptionsConsoleController } from '../subscriptions/subscriptionsConsole.controller';
import { ConsoleController } from './console.controller';
import { ConsoleGuard } from '../access/console.guard';
import { ConsoleRepository } from './console.repository';
import { API_SERVER, ConsoleService } from './console.service';
import { PicturedItemsService } from './picturedItems.service';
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

/**
 * The console uses the API's own instances of these. Both apps would call a
 * lifecycle hook of theirs, so their modules start and stop them instead.
 */
export const BORROWED_SERVICES = [
  AccessService,
  ArtworkChoicesService,
  ArtworkService,
  BackupsService,
  Clock,
  Config,
  Database,
  DevicesService,
  FolderChoiceService,
  FoldersService,
  IdentityService,
  LimitsStampInterceptor,
  Log,
  NowPlayingService,
  OpenAnswersService,
  OpmlImportService,
  PairingService,
  ProfilesService,
  RemovedSourcesService,
  RemovedSubscriptionsService,
  RestorerService,
  ScannerService,
  SearchService,
  ProfileSessionsService,
  SourcesService,
  SubscriptionListService,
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
    PicturedItemsService,
    StartOverRepository,
    StartOverService,
    { provide: APP_GUARD, useClass: ConsoleGuard },
  ],
})
export class ConsoleModule {
  static beside(api) {
    const borrow = token => ({ provide: token, useValue: api.get(token) });
    return {
      module: ConsoleModule,
      providers: [
        { provide: API_SERVER, useValue: api.getHttpServer() },
        ...BORROWED_SERVICES.map(borrow),
      ],
    };
  }
}
