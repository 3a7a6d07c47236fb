import { Module } from '@nestjs/common';
import { Fetcher } from './fetcher';

@Module({ providers: [Fetcher], exports: [Fetcher] })
export class FetchingModule {}
