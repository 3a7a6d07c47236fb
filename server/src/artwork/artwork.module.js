import { Module } from '@nestjs/common';
import { ArtworkAddresses } from './artworkAddresses';

@Module({
  providers: [ArtworkAddresses],
  exports: [ArtworkAddresses],
})
export class ArtworkModule {}
