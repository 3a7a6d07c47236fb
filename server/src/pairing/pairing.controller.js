import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import { pairRequest } from '../../../contract/pairing';
import { CutsRefusedAnswers } from '../access/cutsRefusedAnswers';
import { ForAnyone, ForDevice, ForOwner, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { Caller } from './caller';
import { PairingService } from './pairing.service';

@Controller()
@Dependencies(PairingService)
export class PairingController {
  constructor(pairing) {
    this.pairing = pairing;
  }

  @Post('pair')
  @ForAnyone()
  @Args(Caller(), Body({ schema: pairRequest }))
  pair(caller, request) {
    return this.pairing.pair(caller, request);
  }

  @Delete('pair')
  @HttpCode(204)
  @ForDevice()
  @CutsRefusedAnswers()
  @Args(Viewer())
  signOut(viewer) {
    return this.pairing.signOut(viewer.deviceId);
  }

  @Post('pairing-codes')
  @ForOwner()
  createCode() {
    return this.pairing.createCode();
  }

  @Post('pairing-window')
  @ForOwner()
  allowOneTap() {
    return this.pairing.allowOneTap();
  }

  @Get('devices')
  @ForOwner()
  @Args(Viewer())
  listDevices(viewer) {
    return this.pairing.listDevices(viewer.deviceId);
  }

  @Delete('devices/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  signOutDevice(id) {
    return this.pairing.signOut(id);
  }
}
