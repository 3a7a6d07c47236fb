import { ForbiddenException, NotFoundException } from '@nestjs/common';
import { guardWith } from './marks';

/** Whether the viewer's device sees only the profiles that were chosen for it. */
export const isTied = viewer => Boolean(viewer.tiedProfileIds);

export const seesProfile = (viewer, profileId) =>
  !isTied(viewer) || viewer.tiedProfileIds.includes(profileId.toLowerCase());

export function requireUntied(viewer) {
  if (isTied(viewer)) {
    throw new ForbiddenException(
      'This device is tied to chosen profiles. Do that on one that sees them all.',
    );
  }
}

export function requireSeenProfile(viewer, profileId) {
  if (!seesProfile(viewer, profileId)) {
    throw new NotFoundException('That profile no longer exists.');
  }
}

/** For routes by which a tied device could see or reach other profiles, even as an owner. */
export const NotForTiedDevices = () =>
  guardWith(({ viewer }) => requireUntied(viewer));

/** Answers 404 if the route's `:id` is a profile that the device may not see. */
export const HidesOtherProfiles = () =>
  guardWith(({ viewer, params }) => {
    if (params.id) {
      requireSeenProfile(viewer, params.id);
    }
  });
