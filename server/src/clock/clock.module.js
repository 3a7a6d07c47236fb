import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { ClockRepository } from './clock.repository';
import { ClockWatch } from './clockWatch';

@Module({
  providers: [
    ClockRepository,
    { provide: APP_INTERCEPTOR, useClass: ClockWatch },
  ],
})
export class ClockModule {}
