import {
  Controller,
  Dependencies,
  HttpCode,
  NotFoundException,
  Post,
} from '@nestjs/common';
import { ForOwner } from '../access/marks';
import { NotForTiedDevices } from '../access/ties';
import { Args, IdParam } from '../http/args';
import { WaitingDevicesRepository } from './waitingDevices.repository';

@Controller('devices')
@NotForTiedDevices()
@Dependencies(WaitingDevicesRepository)
export class WaitingDevicesController {
  constructor(devices) {
    this.devices = devices;
  }

  @Post(':id/confirmation')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  async confirm(id) {
    if (!(await this.devices.confirm(id))) {
      throw new NotFoundException('That device has been signed out.');
    }
  }
}
