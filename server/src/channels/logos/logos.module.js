import { Module } from '@nestjs/common';
import { ArtworkModule } from '../../artwork/artwork.module';
import { LogosRepository } from './logos.repository';
import { LogosService } from './logos.service';

@Module({
  imports: [ArtworkModule],
  providers: [LogosRepository, LogosService],
  exports: [LogosService],
})
export class LogosModule {}
