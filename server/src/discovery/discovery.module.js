import { Module } from '@nestjs/common';
import { IdentityModule } from '../identity/identity.module';
import { DiscoveryService } from './discovery.service';

@Module({ imports: [IdentityModule], providers: [DiscoveryService] })
export class DiscoveryModule {}
