import {
  ConflictException,
  Dependencies,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { DevicesRepository } from './devices.repository';
import { PairingService } from './pairing.service';

const SIGNED_OUT = 'That device is already signed out.';

@Injectable()
@Dependencies(DevicesRepository, PairingService)
export class DevicesService {
  constructor(repository, pairing) {
    this.repository = repository;
    this.pairing = pairing;
  }

  async list(viewer) {
    const devices = await this.repository.list();
    return devices.map(device => ({
      ...device,
      isCurrent: device.id === viewer.deviceId,
    }));
  }

  async change(viewer, id, { name, profileIds }) {
    // A tied device manages no devices, so it could never undo this.
    if (profileIds && id === viewer.deviceId) {
      throw new ConflictException(
        "Choose this device's profiles on another device, or on the console.",
      );
    }
    if (profileIds !== undefined) {
      await this.pairing.requireProfiles(profileIds);
      await this.repository.tie(id, profileIds);
    }
    if (name) {
      await this.repository.rename(id, name);
    }
    const changed = (await this.list(viewer)).find(device => device.id === id);
    if (!changed) {
      throw new NotFoundException(SIGNED_OUT);
    }
    return changed;
  }

  /** Lets in a device that has waited since a restore. */
  async confirm(id) {
    if (!(await this.repository.confirm(id))) {
      throw new NotFoundException(SIGNED_OUT);
    }
  }

  /** Whoever holds a lost phone must not come back by an invitation that it made. */
  async signOutLost(id) {
    await this.pairing.withdrawAllFrom(id);
    await this.signOut(id);
  }

  async signOut(id) {
    if (!(await this.repository.remove(id))) {
      throw new NotFoundException(SIGNED_OUT);
    }
  }
}
