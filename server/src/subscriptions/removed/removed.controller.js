import {
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import { ForOwner, Viewer } from '../../access/marks';
import { Args, IdParam } from '../../http/args';
import { SubscriptionListService } from '../subscriptionList.service';
import { SubscriptionsService } from '../subscriptions.service';
import { RemovedSubscriptionsService } from './removed.service';

@Controller()
@Dependencies(
  RemovedSubscriptionsService,
  SubscriptionsService,
  SubscriptionListService,
)
export class RemovedSubscriptionsController {
  constructor(removed, subscriptions, list) {
    this.removed = removed;
    this.subscriptions = subscriptions;
    this.list = list;
  }

  @Delete('subscriptions/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  remove(id) {
    return this.subscriptions.remove(id);
  }

  @Get('removed-subscriptions')
  @ForOwner()
  @Args(Viewer())
  all(viewer) {
    return this.removed.list(viewer);
  }

  @Post('removed-subscriptions/:id/restore')
  @HttpCode(200)
  @ForOwner()
  @Args(Viewer(), IdParam())
  async restore(viewer, id) {
    await this.removed.restore(viewer, id);
    return this.list.one(viewer, id);
  }

  @Delete('removed-subscriptions/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  erase(id) {
    return this.removed.erase(id);
  }
}
