import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { FetchingModule } from '../fetching/fetching.module';
import { GatewayModule } from '../gateway/gateway.module';
import { ItemsModule } from '../items/items.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { EpisodesController } from './episodes.controller';
import { EpisodesRepository } from './episodes.repository';
import { EpisodesService } from './episodes.service';
import { OpenFilesService } from './media/openFiles.service';
import { WebVersionsService } from './media/webVersions.service';
import { RefresherService } from './refresher.service';
import { SubscribedItemsService } from './subscribedItems.service';
import { WebPicturesService } from './webPictures.service';
import { RemovedSubscriptionsController } from './removed/removed.controller';
import { RemovedSubscriptionsRepository } from './removed/removed.repository';
import { RemovedSubscriptionsService } from './removed/removed.service';
import { PlainRowsRepository } from './sealing/plainRows.repository';
import { SealedAddressesService } from './sealing/sealedAddresses.service';
import { SubscribedItemsRepository } from './subscribedItems.repository';
import { SubscriptionListService } from './subscriptionList.service';
import { SubscriptionsController } from './subscriptions.controller';
import { SubscriptionsRepository } from './subscriptions.repository';
import { SubscriptionsService } from './subscriptions.service';
import { SubscriptionTypesService } from './subscriptionTypes.service';

const shared = [
  OpenFilesService,
  SubscriptionListService,
  RefresherService,
  WebPicturesService,
  SealedAddressesService,
  RemovedSubscriptionsService,
  SubscribedItemsService,
  SubscriptionsService,
  SubscriptionTypesService,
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
    WebVersionsService,
    RemovedSubscriptionsRepository,
    SubscribedItemsRepository,
    SubscriptionsRepository,
  ],
  exports: [...shared, FetchingModule, GatewayModule],
})
export class SubscriptionsModule {}
