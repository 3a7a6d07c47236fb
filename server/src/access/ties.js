import {
  ForbiddenException,
  NotFoundException,
  UseGuards,
} from '@nestjs/common';

/** Whether the viewer's device sees only the profiles that were chosen for it. */
export const isTied = viewer => Boolean(viewer.tiedProfileIds);

export const seesProfile = (viewer, profileId) =>
  !isTied(viewer) || viewer.tiedProfileIds.includes(profileId.toLowerCase());

const guardWith = check =>
  UseGuards({
    canActivate(context) {
      check(context.switchToHttp().getRequest());
      return true;
    },
  });

/** For routes by which a tied device could see or reach other profiles, even as an owner. */
export const NotForTiedDevices = () =>
  guardWith(({ viewer }) => {
    if (isTied(viewer)) {
      throw new ForbiddenException(
        'This device is tied to chosen profiles. Do that on one that sees them all.',
      );
    }
  });

/** Where a route's `:id` is a profile's, a hidden one gets the answer of one that never was. */
export const HidesOtherProfiles = () =>
  guardWith(({ viewer, params }) => {
    if (params.id && !seesProfile(viewer, params.id)) {
      throw new NotFoundException('That profile no longer exists.');
    }
  });
