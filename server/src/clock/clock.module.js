import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { ClockRepository } from './clock.repository';
import { ClockWatchInterceptor } from './clockWatch.interceptor';

@Module({
  providers: [
    ClockRepository,
    { provide: APP_INTERCEPTOR, useClass: ClockWatchInterceptor },
  ],
})
export class ClockModule {}
