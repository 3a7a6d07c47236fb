import {
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Post,
} from '@nestjs/common';
import { pairRequest } from '../../../contract/pairing';
import { pinRequest } from '../../../contract/profiles';
import { CutsRefusedAnswers } from '../access/cutsRefusedAnswers';
import { ForAnyone, ForDevice, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { SessionsService } from '../profiles/sessions.service';
import { Caller } from './caller';
import { DevicesService } from './devices.service';
import { PairingService } from './pairing.service';

@Controller('pair')
@Dependencies(PairingService, DevicesService, SessionsService)
export class PairingController {
  constructor(pairing, devices, sessions) {
    this.pairing = pairing;
    this.devices = devices;
    this.sessions = sessions;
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
  @Args(Viewer(), Body({ schema: pinRequest }))
  async signOut(viewer, { pin }) {
    // One that waits after a restore may be a stranger's, so it gets no tries at a PIN.
    if (!viewer.isWaiting) {
      await this.sessions.checkSignOut(viewer.deviceId, pin);
    }
    await this.devices.signOut(viewer.deviceId);
  }
}
