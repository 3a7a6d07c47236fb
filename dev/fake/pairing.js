import { randomUUID } from 'node:crypto';
import { pairRequest } from '../../contract/pairing';
import { deviceRoutes } from './devices';
import { codeOfTap, endCode, invitationRoutes } from './invitations';
import { parseOrRefuse, refuse } from './refuse';
import { describeServer } from './server';

function publicKeyOf({ keys }) {
  const { x } = keys.publicKey.export({ format: 'jwk' });
  return Buffer.from(x, 'base64url').toString('hex');
}

export function pairingRoutes({ route, state }) {
  route('POST /pair', 'public', ({ body, isRelayed, reachedAt, now }) => {
    const { code, deviceName } = parseOrRefuse(pairRequest, body);
    if (code && !state.pairingCodes.includes(code)) {
      refuse(403, "That code isn't right, or it has run out.");
    }
    if (!code && (isRelayed || !state.isPairingOpen)) {
      refuse(403, 'This server needs a pairing code.');
    }
    const usedCode = code ?? codeOfTap(state);
    const invitation =
      state.invitations.find(open => open.code === usedCode) ?? {};
    invitation.deviceName = deviceName;
    endCode(state, usedCode);
    if (!invitation.isForAway) {
      state.isPairingOpen = false;
    }
    const device = {
      id: randomUUID(),
      token: randomUUID(),
      name: deviceName,
      profileIds: invitation.profileIds,
    };
    state.devices.push(device);
    return {
      token: device.token,
      server: {
        ...describeServer(state, now),
        publicKey: publicKeyOf(state),
        isTied: Boolean(device.profileIds),
      },
      reachedAt,
    };
  });

  route('DELETE /pair', 'device', ({ device }) => {
    state.devices = state.devices.filter(other => other !== device);
  });

  deviceRoutes({ route, state });
  invitationRoutes({ route, state });
}
