import { Global, Module } from '@nestjs/common';
import { APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { AccessRepository } from './access.repository';
import { AccessService } from './access.service';
import { LimitsStamp } from './limitsStamp';
import { OpenAnswers } from './openAnswers';
import { Tickets } from './tickets';

@Global()
@Module({
  providers: [
    AccessRepository,
    AccessService,
    LimitsStamp,
    OpenAnswers,
    Tickets,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_INTERCEPTOR, useExisting: LimitsStamp },
  ],
  exports: [AccessService, LimitsStamp, OpenAnswers, Tickets],
})
export class AccessModule {}
