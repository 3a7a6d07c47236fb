import { Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { FetchingModule } from '../fetching/fetching.module';
import { GatewayModule } from '../gateway/gateway.module';
import { ItemsModule } from '../items/items.module';
import { Refresher } from './refresher';
import { RemotePictures } from './remotePictures';
import { SubscribedItemsRepository } from './subscribedItems.repository';
import { SubscriptionList } from './subscriptionList';
import { SubscriptionsController } from './subscriptions.controller';
import { SubscriptionsRepository } from './subscriptions.repository';
import { SubscriptionsService } from './subscriptions.service';
import { SubscriptionTypes } from './subscriptionTypes';

const shared = [
  Refresher,
  RemotePictures,
  SubscribedItemsRepository,
  SubscriptionsRepository,
  SubscriptionsService,
  SubscriptionTypes,
];

@Module({
  imports: [ArtworkModule, FetchingModule, GatewayModule, ItemsModule],
  controllers: [SubscriptionsController],
  providers: [...shared, SubscriptionList],
  exports: [...shared, FetchingModule, GatewayModule],
})
export class SubscriptionsModule {}
