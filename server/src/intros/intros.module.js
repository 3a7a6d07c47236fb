import { Module } from '@nestjs/common';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { IntrosRepository } from './intros.repository';
import { IntrosService } from './intros.service';
import { SoundprinterService } from './soundprinter.service';

@Module({
  imports: [EnrichModule, LocationsModule, MediaModule],
  providers: [IntrosRepository, IntrosService, SoundprinterService],
})
export class IntrosModule {}
