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
import { deviceChanges } from '../../../contract/pairing';
import { ForOwner, Viewer } from '../access/marks';
import { NotForTiedDevices } from '../access/ties';
import { Args, IdParam } from '../http/args';
import { DevicesService } from './devices.service';

@Controller('devices')
@NotForTiedDevices()
@Dependencies(DevicesService)
export class DevicesController {
  constructor(devices) {
    this.devices = devices;
  }

  @Get()
  @ForOwner()
  @Args(Viewer())
  list(viewer) {
    return this.devices.list(viewer);
  }

  @Patch(':id')
  @ForOwner()
  @Args(Viewer(), IdParam(), Body({ schema: deviceChanges }))
  change(viewer, id, changes) {
    return this.devices.change(viewer, id, changes);
  }

  @Post(':id/confirmation')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  confirm(id) {
    return this.devices.confirm(id);
  }

  @Delete(':id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  signOut(id) {
    return this.devices.signOutLost(id);
  }
}
