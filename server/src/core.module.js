import { Module } from '@nestjs/common';
import { FfmpegService } from './ffmpeg/ffmpeg.service';
import { ImagesService } from './images/images.service';
import { Clock } from './core/clock';
import { Config } from './core/config';
import { Database } from './core/database';
import { Keys } from './core/keys';
import { Log } from './core/log';
import { Restarter } from './core/restarter';

/** What every feature may inject without importing a module. */
@Module({})
export class CoreModule {
  static with({ config, clock, database, log, restarter }) {
    const shared = [
      { provide: Config, useValue: config },
      { provide: Clock, useValue: clock },
      { provide: Database, useValue: database },
      { provide: Keys, useValue: new Keys(config) },
      { provide: Log, useValue: log },
      { provide: Restarter, useValue: restarter },
      FfmpegService,
      ImagesService,
    ];
    return {
      module: CoreModule,
      global: true,
      providers: shared,
      exports: shared,
    };
  }
}
