import { Global, Module } from '@nestjs/common';
import { APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { AccessRepository } from './access.repository';
import { AccessService } from './access.service';
import { CodeGuessesService } from './codeGuesses.service';
import { LimitsStampInterceptor } from './limitsStamp.interceptor';
import { OpenAnswersService } from './openAnswers.service';
import { TicketsService } from './tickets.service';

@Global()
@Module({
  providers: [
    AccessRepository,
    AccessService,
    CodeGuessesService,
    LimitsStampInterceptor,
    OpenAnswersService,
    TicketsService,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_INTERCEPTOR, useExisting: LimitsStampInterceptor },
  ],
  exports: [
    AccessService,
    CodeGuessesService,
    LimitsStampInterceptor,
    OpenAnswersService,
    TicketsService,
  ],
})
export class AccessModule {}
