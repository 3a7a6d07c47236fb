import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { RadioController } from './radio.controller';
import { StationsService } from './stations.service';

@Module({
  imports: [LiveModule, SubscriptionsModule],
  controllers: [RadioController],
  providers: [StationsService],
})
export class RadioModule {}
