import { deviceChanges } from '../../contract/pairing';
import { lastProfileOn } from './locks';
import { parseOrRefuse, refuse } from './refuse';

export const seesProfile = ({ profileIds }, id) =>
  !profileIds || profileIds.includes(id);

export function requireUntied(device) {
  if (device.profileIds) {
    refuse(403, 'This device is tied to chosen profiles.');
  }
}

/** Gives a `route` for the owner that a tied device may not call. */
export const untiedOwnersRoute = route => (name, handler) =>
  route(name, 'owner', request => {
    requireUntied(request.device);
    return handler(request);
  });

export function deviceRoutes({ route, state }) {
  const ownersRoute = untiedOwnersRoute(route);

  const present = (shown, { device, now }) => ({
    id: shown.id,
    name: shown.name,
    profileIds: shown.profileIds ?? null,
    lastProfileName: lastProfileOn(state, shown)?.name ?? null,
    lastSeenAt: new Date(now).toISOString(),
    isWaiting: Boolean(shown.isWaiting),
    isCurrent: shown === device,
  });

  ownersRoute('GET /devices', request =>
    state.devices.map(shown => present(shown, request)),
  );

  ownersRoute('PATCH /devices/:id', request => {
    const changes = parseOrRefuse(deviceChanges, request.body);
    const changed =
      state.devices.find(({ id }) => id === request.params.id) ??
      refuse(404, 'That device is already signed out.');
    if (changes.profileIds && changed === request.device) {
      refuse(409, "Choose this device's profiles on another device.");
    }
    Object.assign(changed, changes);
    if (!seesProfile(changed, changed.profileId)) {
      changed.profileId = null;
    }
    return present(changed, request);
  });

  ownersRoute('POST /devices/:id/confirmation', ({ params }) => {
    const confirmed =
      state.devices.find(({ id }) => id === params.id) ??
      refuse(404, 'That device is already signed out.');
    confirmed.isWaiting = false;
  });

  ownersRoute('DELETE /devices/:id', ({ params }) => {
    state.devices = state.devices.filter(({ id }) => id !== params.id);
  });
}
