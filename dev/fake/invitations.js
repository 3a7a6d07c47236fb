import { randomInt, randomUUID } from 'node:crypto';
import omit from 'lodash/omit';
import {
  AWAY_CODE_LENGTH,
  CODE_LENGTH,
  invitationChanges,
  newInvitation,
} from '../../contract/pairing';
import { untiedOwnersRoute } from './devices';
import { parseOrRefuse, refuse } from './refuse';

const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ';
const HOME_MS = 10 * 60_000;
const AWAY_MS = 7 * 24 * 60 * 60_000;

const randomCode = length =>
  Array.from(
    { length },
    () => CODE_LETTERS[randomInt(CODE_LETTERS.length)],
  ).join('');

/** The code that is one invitation with the tap. */
export const codeOfTap = state =>
  state.pairingCodes.findLast(code => code.length === CODE_LENGTH);

export function endCode(state, code) {
  state.pairingCodes = state.pairingCodes.filter(other => other !== code);
}

/** `state.pairingCodes` holds the open codes, and `state.invitations` what is known about each. */
export function invitationRoutes({ route, state }) {
  const ownersRoute = untiedOwnersRoute(route);

  function present(invitation) {
    const unused = state.pairingCodes.includes(invitation.code)
      ? 'open'
      : 'ended';
    return {
      ...omit(invitation, 'code'),
      state: invitation.deviceName ? 'used' : unused,
    };
  }

  const find = id =>
    state.invitations.find(invitation => invitation.id === id) ??
    refuse(404, 'That invitation has ended.');

  function findUnused(id) {
    const invitation = find(id);
    if (invitation.deviceName) {
      refuse(
        409,
        `${invitation.deviceName} has already joined with this invitation.`,
      );
    }
    return invitation;
  }

  ownersRoute('POST /pairing-window', ({ now }) => {
    state.isPairingOpen = true;
    return { expiresAt: new Date(now + HOME_MS).toISOString() };
  });

  ownersRoute('POST /pairing-codes', ({ body, now }) => {
    const {
      isForAway = false,
      label,
      profileIds = null,
    } = parseOrRefuse(newInvitation, body ?? {});
    const code = randomCode(isForAway ? AWAY_CODE_LENGTH : CODE_LENGTH);
    const invitation = {
      id: randomUUID(),
      code,
      expiresAt: new Date(now + (isForAway ? AWAY_MS : HOME_MS)).toISOString(),
      isForAway,
      label: label || null,
      profileIds,
      deviceName: null,
    };
    state.pairingCodes.push(code);
    state.invitations.push(invitation);
    return { ...present(invitation), code };
  });

  ownersRoute('GET /pairing-codes', () =>
    state.invitations.map(present).filter(shown => shown.state === 'open'),
  );

  ownersRoute('GET /pairing-codes/:id', ({ params }) =>
    present(find(params.id)),
  );

  ownersRoute('PATCH /pairing-codes/:id', ({ params, body }) =>
    present(
      Object.assign(
        findUnused(params.id),
        parseOrRefuse(invitationChanges, body),
      ),
    ),
  );

  ownersRoute('DELETE /pairing-codes/:id', ({ params }) => {
    const { code } = findUnused(params.id);
    if (code === codeOfTap(state)) {
      state.isPairingOpen = false;
    }
    endCode(state, code);
    state.invitations = state.invitations.filter(({ id }) => id !== params.id);
  });
}
