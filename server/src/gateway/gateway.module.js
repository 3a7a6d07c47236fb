import { Module } from '@nestjs/common';
import { FetchingModule } from '../fetching/fetching.module';
import { Gateway } from './gateway';

@Module({ imports: [FetchingModule], providers: [Gateway], exports: [Gateway] })
export class GatewayModule {}
