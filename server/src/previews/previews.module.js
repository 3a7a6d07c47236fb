import { Module } from '@nestjs/common';
import { DerivedModule } from '../derived/derived.module';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { PreviewsService } from './previews.service';
import { PreviewsController } from './previews.controller';
import { SheetMakerService } from './sheetMaker.service';

@Module({
  imports: [DerivedModule, EnrichModule, LocationsModule, MediaModule],
  controllers: [PreviewsController],
  providers: [PreviewsService, SheetMakerService],
  exports: [PreviewsService],
})
export class PreviewsModule {}
