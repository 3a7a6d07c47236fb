import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { PlaybackModule } from '../playback/playback.module';
import { LyricsService } from './lyrics.service';
import { MusicController } from './music.controller';
import { MusicRepository } from './music.repository';
import { MusicService } from './music.service';
import { QueueController } from './queue.controller';
import { QueueService } from './queue.service';

@Module({
  imports: [ItemsModule, LocationsModule, MediaModule, PlaybackModule],
  controllers: [MusicController, QueueController],
  providers: [LyricsService, MusicRepository, MusicService, QueueService],
})
export class MusicModule {}
