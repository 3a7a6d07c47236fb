import { Module } from '@nestjs/common';
import { EditsController } from './edits.controller';
import { EditsRepository } from './edits.repository';
import { EditsService } from './edits.service';

@Module({
  controllers: [EditsController],
  providers: [EditsRepository, EditsService],
  exports: [EditsService],
})
export class EditsModule {}
