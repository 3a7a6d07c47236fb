import { Module } from '@nestjs/common';
import { DerivedRepository } from './derived.repository';
import { DerivedFilesService } from './derivedFiles.service';

@Module({
  providers: [DerivedFilesService, DerivedRepository],
  exports: [DerivedFilesService],
})
export class DerivedModule {}
