import {
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Post,
} from '@nestjs/common';
import { pairRequest } from '../../../contract/pairing';
import { CutsRefusedAnswers } from '../access/cutRefusedAnswers.interceptor';
import { ForAnyone, ForDevice, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { Caller } from '../http/caller';
import { DevicesService } from './devices.service';
import { PairingService } from './pairing.service';

@Controller('pair')
@Dependencies(PairingService, DevicesService)
export class PairingController {
  constructor(pairing, devices) {
    this.pairing = pairing;
    this.devices = devices;
  }

  @Post()
  @ForAnyone()
  @Args(Caller(), Body({ schema: pairRequest }))
  pair(caller, request) {
    return this.pairing.pair(caller, request);
  }

  @Delete()
  @HttpCode(204)
  @ForDevice({ mayBeWaiting: true })
  @CutsRefusedAnswers()
  @Args(Viewer())
  async signOut(viewer) {
    await this.devices.signOut(viewer.deviceId);
  }
}
