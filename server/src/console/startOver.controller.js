import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import { z } from 'zod';
import { CutsRefusedAnswers } from '../access/cutRefusedAnswers.interceptor';
import { Args } from '../http/args';
import { ForConsole } from '../access/console.guard';
import { StartOverService } from './startOver.service';

const startOverRequest = z
  .object({ typedWord: z.string().trim().toLowerCase().optional() })
  .prefault({});

@Controller()
@ForConsole()
@Dependencies(StartOverService)
export class StartOverController {
  constructor(service) {
    this.service = service;
  }

  @Delete('first-arrival')
  @HttpCode(204)
  vouchForFirstArrival() {
    return this.service.vouchForFirstArrival();
  }

  @Get('start-over')
  terms() {
    return this.service.terms();
  }

  @Post('start-over')
  @HttpCode(204)
  @CutsRefusedAnswers()
  @Args(Body({ schema: startOverRequest }))
  startOver({ typedWord }) {
    return this.service.startOver(typedWord);
  }
}
