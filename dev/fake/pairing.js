import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, pairRequest } from '../../contract/pairing';
import { needsOwnersPinToSignOut } from '../../contract/profileLimits';
import { checkOwnersPin, lastProfileOn } from './locks';
import { parseOrRefuse, refuse } from './refuse';
import { describeServer } from './server';

const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITATION_MS = 10 * 60_000;

const invitationEnd = now => new Date(now + INVITATION_MS).toISOString();

function publicKeyOf({ keys }) {
  const { x } = keys.publicKey.export({ format: 'jwk' });
  return Buffer.from(x, 'base64url').toString('hex');
}

export function pairingRoutes({ route, state }) {
  function spendCode(code) {
    if (!state.pairingCodes.includes(code)) {
      refuse(403, "That code isn't right, or it has run out.");
    }
    state.pairingCodes = state.pairingCodes.filter(other => other !== code);
  }

  route('POST /pair', 'public', ({ body, isRelayed, reachedAt, now }) => {
    const { code, deviceName } = parseOrRefuse(pairRequest, body);
    if (code) {
      spendCode(code);
    } else if (isRelayed || !state.isPairingOpen) {
      refuse(403, 'This server needs a pairing code.');
    }
    const device = { id: randomUUID(), token: randomUUID(), name: deviceName };
    state.devices.push(device);
    state.isPairingOpen = false;
    return {
      token: device.token,
      server: { ...describeServer(state, now), publicKey: publicKeyOf(state) },
      reachedAt,
    };
  });

  route('DELETE /pair', 'device', request => {
    const { device } = request;
    if (needsOwnersPinToSignOut(lastProfileOn(state, device))) {
      checkOwnersPin(state, request);
    }
    state.devices = state.devices.filter(other => other !== device);
  });

  route('GET /devices', 'owner', ({ device, now }) =>
    state.devices.map(({ id, name }) => ({
      id,
      name,
      lastSeenAt: new Date(now).toISOString(),
      isCurrent: id === device.id,
    })),
  );

  route('DELETE /devices/:id', 'owner', ({ params }) => {
    state.devices = state.devices.filter(({ id }) => id !== params.id);
  });

  route('POST /pairing-window', 'owner', ({ now }) => {
    state.isPairingOpen = true;
    return { expiresAt: invitationEnd(now) };
  });

  route('POST /pairing-codes', 'owner', ({ now }) => {
    const letter = () => CODE_LETTERS[randomInt(CODE_LETTERS.length)];
    const code = Array.from({ length: CODE_LENGTH }, letter).join('');
    state.pairingCodes.push(code);
    return { code, expiresAt: invitationEnd(now) };
  });
}
