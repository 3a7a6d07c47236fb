import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { invitationChanges, newInvitation } from '../../../contract/pairing';
import { ForOwner, Viewer } from '../access/marks';
import { NotForTiedDevices } from '../access/ties';
import { Args, IdParam } from '../http/args';
import { PairingService } from './pairing.service';

@Controller()
@NotForTiedDevices()
@Dependencies(PairingService)
export class InvitationsController {
  constructor(pairing) {
    this.pairing = pairing;
  }

  @Post('pairing-window')
  @ForOwner()
  @Args(Viewer())
  allowOneTap(viewer) {
    return this.pairing.allowOneTap(viewer.deviceId);
  }

  @Post('pairing-codes')
  @ForOwner()
  @Args(Viewer(), Body({ schema: newInvitation.prefault({}) }))
  create(viewer, choices) {
    return this.pairing.createCode(choices, viewer.deviceId);
  }

  @Get('pairing-codes')
  @ForOwner()
  list() {
    return this.pairing.listInvitations();
  }

  @Get('pairing-codes/:id')
  @ForOwner()
  @Args(IdParam())
  find(id) {
    return this.pairing.findInvitation(id);
  }

  @Patch('pairing-codes/:id')
  @ForOwner()
  @Args(IdParam(), Body({ schema: invitationChanges }))
  tie(id, { profileIds }) {
    return this.pairing.tieInvitation(id, profileIds);
  }

  @Delete('pairing-codes/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  withdraw(id) {
    return this.pairing.withdraw(id);
  }
}
