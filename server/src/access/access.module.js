import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { AccessRepository } from './access.repository';
import { AccessService } from './access.service';
import { OpenAnswers } from './openAnswers';
import { Tickets } from './tickets';

@Global()
@Module({
  providers: [
    AccessRepository,
    AccessService,
    OpenAnswers,
    Tickets,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AccessService, OpenAnswers, Tickets],
})
export class AccessModule {}
