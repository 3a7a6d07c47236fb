import { Module } from '@nestjs/common';
import { DerivedModule } from '../derived/derived.module';
import { EnrichModule } from '../enrich/enrich.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { Previews } from './previews';
import { PreviewsController } from './previews.controller';
import { SheetMaker } from './sheetMaker';

@Module({
  imports: [DerivedModule, EnrichModule, LocationsModule, MediaModule],
  controllers: [PreviewsController],
  providers: [Previews, SheetMaker],
  exports: [Previews],
})
export class PreviewsModule {}
