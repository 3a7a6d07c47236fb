import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { Uploads } from '../artwork/uploads';
import { FetchingModule } from '../fetching/fetching.module';
import { GatewayModule } from '../gateway/gateway.module';
import { ItemsModule } from '../items/items.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { EpisodesController } from './episodes.controller';
import { EpisodesRepository } from './episodes.repository';
import { EpisodesService } from './episodes.service';
import { OpenFiles } from './media/openFiles';
import { RemoteVersions } from './media/remoteVersions';
import { Refresher } from './refresher';
import { RemotePictures } from './remotePictures';
import { RemovedSubscriptionsController } from './removed/removed.controller';
import { RemovedSubscriptionsRepository } from './removed/removed.repository';
import { RemovedSubscriptions } from './removed/removed.service';
import { PlainRowsRepository } from './sealing/plainRows.repository';
import { SealedAddresses } from './sealing/sealedAddresses';
import { SubscribedItemsRepository } from './subscribedItems.repository';
import { SubscriptionList } from './subscriptionList';
import { SubscriptionsController } from './subscriptions.controller';
import { SubscriptionsRepository } from './subscriptions.repository';
import { SubscriptionsService } from './subscriptions.service';
import { SubscriptionTypes } from './subscriptionTypes';

const shared = [
  OpenFiles,
  SubscriptionList,
  Refresher,
  RemotePictures,
  SealedAddresses,
  RemovedSubscriptions,
  SubscribedItemsRepository,
  SubscriptionsRepository,
  SubscriptionsService,
  SubscriptionTypes,
];

@Module({
  imports: [
    ArtworkModule,
    FetchingModule,
    GatewayModule,
    ItemsModule,
    LocationsModule,
    MediaModule,
  ],
  controllers: [
    EpisodesController,
    RemovedSubscriptionsController,
    SubscriptionsController,
  ],
  providers: [
    ...shared,
    EpisodesRepository,
    EpisodesService,
    PlainRowsRepository,
    RemoteVersions,
    RemovedSubscriptionsRepository,
    Uploads,
  ],
  exports: [...shared, FetchingModule, GatewayModule],
})
export class SubscriptionsModule {}
