import {
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import { newSubscription } from '../../../contract/subscriptions';
import { ForOwner, ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { Caller } from '../http/caller';
import { RefresherService } from './refresher.service';
import { SubscriptionListService } from './subscriptionList.service';
import { SubscriptionsService } from './subscriptions.service';

@Controller('subscriptions')
@Dependencies(SubscriptionsService, SubscriptionListService, RefresherService)
export class SubscriptionsController {
  constructor(subscriptions, list, refresher) {
    this.subscriptions = subscriptions;
    this.list = list;
    this.refresher = refresher;
  }

  @Get()
  @ForProfile()
  @Args(Viewer())
  all(viewer) {
    return this.list.all(viewer);
  }

  @Post()
  @ForOwner()
  @Args(Viewer(), Caller(), Body({ schema: newSubscription }))
  async add(viewer, caller, fields) {
    return this.list.one(viewer, await this.subscriptions.add(caller, fields));
  }

  @Post('preview')
  @HttpCode(200)
  @ForOwner()
  @Args(Caller(), Body({ schema: newSubscription }))
  preview(caller, fields) {
    return this.subscriptions.preview(caller, fields);
  }

  @Post(':id/refresh')
  @HttpCode(200)
  @ForOwner()
  @Args(Viewer(), IdParam())
  async refresh(viewer, id) {
    await this.refresher.refresh(id);
    return this.list.one(viewer, id);
  }
}
