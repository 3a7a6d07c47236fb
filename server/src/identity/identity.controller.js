import {
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { proofRequest } from '../../../contract/pairing';
import { serverChanges } from '../../../contract/server';
import { ForAnyone, ForOwner, Viewer } from '../access/marks';
import { NeedsHome } from '../access/needsHome';
import { isTied } from '../access/ties';
import { Args } from '../http/args';
import { Caller } from '../http/caller';
import { IdentityService } from './identity.service';

@Controller('server')
@Dependencies(IdentityService)
export class IdentityController {
  constructor(identity) {
    this.identity = identity;
  }

  @Get()
  @ForAnyone()
  @Args(Viewer())
  async describe(viewer) {
    return viewer && !viewer.isWaiting
      ? {
          ...(await this.identity.describeToPaired()),
          isTied: isTied(viewer),
          isAway: viewer.isAway,
        }
      : this.identity.describeToAnyone();
  }

  @Post('proof')
  @HttpCode(200)
  @ForAnyone()
  @Args(Caller(), Body({ schema: proofRequest }))
  prove(caller, { nonce }) {
    return this.identity.prove(caller, nonce);
  }

  @Patch()
  @ForOwner()
  @NeedsHome('relayUrl')
  @Args(Body({ schema: serverChanges }))
  change(changes) {
    return this.identity.change(changes);
  }
}
