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
import {
  newProfile,
  pinRequest,
  profileChanges,
} from '../../../contract/profiles';
import { ForDevice, ForOwner, Viewer } from '../access/marks';
import {
  HidesOtherProfiles,
  NotForTiedDevices,
  seesProfile,
} from '../access/ties';
import { Args, IdParam } from '../http/args';
import { ProfilesService } from './profiles.service';
import { ProfileSessionsService } from './profileSessions.service';

@Controller()
@HidesOtherProfiles()
@Dependencies(ProfilesService, ProfileSessionsService)
export class ProfilesController {
  constructor(profiles, sessions) {
    this.profiles = profiles;
    this.sessions = sessions;
  }

  @Get('profiles')
  @ForDevice()
  @Args(Viewer())
  async list(viewer) {
    const profiles = await this.profiles.list();
    return profiles.filter(profile => seesProfile(viewer, profile.id));
  }

  @Post('profiles')
  @ForDevice()
  @NotForTiedDevices()
  @Args(Viewer(), Body({ schema: newProfile }))
  create(viewer, fields) {
    return this.profiles.create(viewer, fields);
  }

  @Patch('profiles/:id')
  @ForOwner()
  @Args(Viewer(), IdParam(), Body({ schema: profileChanges }))
  change(viewer, id, changes) {
    return this.profiles.change(id, changes, viewer.deviceId);
  }

  @Delete('profiles/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam())
  remove(id) {
    return this.profiles.remove(id);
  }

  @Post('profiles/:id/session')
  @HttpCode(200)
  @ForDevice()
  @Args(Viewer(), IdParam(), Body({ schema: pinRequest }))
  open(viewer, id, { pin }) {
    return this.sessions.open(viewer.deviceId, id, pin);
  }

  @Delete('session')
  @HttpCode(204)
  @ForDevice()
  @Args(Viewer())
  close(viewer) {
    return this.sessions.close(viewer.deviceId);
  }

  @Get('locks')
  @ForDevice()
  @Args(Viewer())
  describeLocks(viewer) {
    return this.sessions.describeLocks(viewer.deviceId);
  }

  @Post('locks/owners-pin')
  @HttpCode(200)
  @ForDevice()
  @Args(Body({ schema: pinRequest }))
  checkOwnersPin({ pin }) {
    return this.sessions.checkOwnersPin(pin);
  }
}
