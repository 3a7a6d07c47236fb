import { Controller, Dependencies, Get } from '@nestjs/common';
import { Viewer } from '../access/marks';
import { ForConsole } from '../access/console.guard';
import { Args } from '../http/args';
import { SubscriptionListService } from './subscriptionList.service';

@Controller('subscriptions')
@ForConsole()
@Dependencies(SubscriptionListService)
export class SubscriptionsConsoleController {
  constructor(list) {
    this.list = list;
  }

  @Get()
  @Args(Viewer())
  all(viewer) {
    return this.list.all(viewer);
  }
}
