import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { ItemsModule } from '../items/items.module';
import { ProgressController } from './progress.controller';
import { ProgressRepository } from './progress.repository';
import { ProgressService } from './progress.service';

@Module({
  imports: [HistoryModule, ItemsModule],
  controllers: [ProgressController],
  providers: [ProgressRepository, ProgressService],
})
export class ProgressModule {}
