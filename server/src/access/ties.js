import { ForbiddenException, UseGuards } from '@nestjs/common';

/** Whether the viewer's device sees only the profiles that were chosen for it. */
export const isTied = viewer => Boolean(viewer.tiedProfileIds);

export const seesProfile = (viewer, profileId) =>
  !isTied(viewer) || viewer.tiedProfileIds.includes(profileId);

export function requireUntied(viewer) {
  if (isTied(viewer)) {
    throw new ForbiddenException(
      'This device is tied to chosen profiles. Do that on one that sees them all.',
    );
  }
}

/** For an owner's routes by which a tied device could see or reach other profiles. */
export const NotForTiedDevices = () =>
  UseGuards({
    canActivate(context) {
      requireUntied(context.switchToHttp().getRequest().viewer);
      return true;
    },
  });
