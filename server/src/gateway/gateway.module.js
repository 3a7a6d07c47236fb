import { Module } from '@nestjs/common';
import { FetchingModule } from '../fetching/fetching.module';
import { GatewayService } from './gateway.service';

@Module({
  imports: [FetchingModule],
  providers: [GatewayService],
  exports: [GatewayService],
})
export class GatewayModule {}
