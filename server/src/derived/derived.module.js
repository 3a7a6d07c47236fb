import { Module } from '@nestjs/common';
import { DerivedRepository } from './derived.repository';
import { DerivedFiles } from './derivedFiles';

@Module({
  providers: [DerivedFiles, DerivedRepository],
  exports: [DerivedFiles],
})
export class DerivedModule {}
