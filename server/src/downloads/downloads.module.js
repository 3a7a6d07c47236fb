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
import { DownloadFilesService } from './downloadFiles.service';
import { FileMakerService } from './preparing/fileMaker.service';
import { PreparedRepository } from './preparing/prepared.repository';
import { PreparedFilesService } from './preparing/preparedFiles.service';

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
    FileMakerService,
    DownloadFilesService,
    PreparedFilesService,
    PreparedRepository,
  ],
})
export class DownloadsModule {}
