import { sign } from 'node:crypto';
import { proofText, wasPassedOn } from '../../contract/pairing';
import { serverChanges } from '../../contract/server';
import { requireHome } from './access';
import { parseOrRefuse, refuse } from './refuse';

const REMOTE_ID = 'den';

export function describeServer(state, now) {
  return {
    ...state.server,
    ownRemoteId: REMOTE_ID,
    now: new Date(now).toISOString(),
  };
}

export function serverRoutes({ route, state }) {
  route('GET /server', 'public', ({ device, now, isRelayed }) => {
    const full = describeServer(state, now);
    const { id, name, edition } = full;
    return device && !device.isWaiting
      ? {
          ...full,
          isTied: Boolean(device.profileIds),
          isAway: Boolean(isRelayed),
        }
      : { id, name, edition, now: full.now };
  });

  route('POST /server/proof', 'public', ({ body, ...caller }) => {
    if (wasPassedOn(body.nonce, caller)) {
      refuse(403, 'That nonce is for another address.');
    }
    const message = Buffer.from(proofText(body.nonce));
    return {
      serverId: state.server.id,
      signature: sign(null, message, state.keys.privateKey).toString('hex'),
    };
  });

  route('PATCH /server', 'owner', ({ body, now, ...caller }) => {
    if (body?.relayUrl) {
      requireHome(caller);
    }
    const next = { ...state.server, ...parseOrRefuse(serverChanges, body) };
    if (next.remoteAccess && !next.relayUrl) {
      refuse(422, "Remote access needs a relay. Enter your relay's address.");
    }
    Object.assign(state.server, next, {
      remoteId: next.remoteAccess ? REMOTE_ID : null,
      remoteUrl: next.remoteAccess ? `${next.relayUrl}/h/${REMOTE_ID}/` : null,
    });
    return describeServer(state, now);
  });
}
