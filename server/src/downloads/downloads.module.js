import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { LocationsModule } from '../locations/locations.module';
import { MediaModule } from '../media/media.module';
import { PlaybackModule } from '../playback/playback.module';
import { StreamingModule } from '../streaming/streaming.module';
import { SubtitlesModule } from '../subtitles/subtitles.module';
import { DownloadsController } from './downloads.controller';
import { DownloadsRepository } from './downloads.repository';
import { DownloadsService } from './downloads.service';
import { DownloadFiles } from './downloadFiles';
import { FileMaker } from './preparing/fileMaker';
import { PreparedRepository } from './preparing/prepared.repository';
import { PreparedFiles } from './preparing/preparedFiles';

@Module({
  imports: [
    ItemsModule,
    LocationsModule,
    MediaModule,
    PlaybackModule,
    StreamingModule,
    SubtitlesModule,
  ],
  controllers: [DownloadsController],
  providers: [
    DownloadsRepository,
    DownloadsService,
    FileMaker,
    DownloadFiles,
    PreparedFiles,
    PreparedRepository,
  ],
  exports: [DownloadsService],
})
export class DownloadsModule {}
