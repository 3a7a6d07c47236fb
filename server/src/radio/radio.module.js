import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { RadioController } from './radio.controller';
import { Stations } from './stations';

@Module({
  imports: [LiveModule, SubscriptionsModule],
  controllers: [RadioController],
  providers: [Stations],
})
export class RadioModule {}
