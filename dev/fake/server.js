import { sign } from 'node:crypto';
import { proofText } from '../../contract/pairing';

export function describeServer(state, now) {
  return { ...state.server, now: new Date(now).toISOString() };
}

export function serverRoutes({ route, state }) {
  route('GET /server', 'public', ({ device, now }) => {
    const full = describeServer(state, now);
    const { id, name, edition } = full;
    return device ? full : { id, name, edition, now: full.now };
  });

  route('POST /server/proof', 'public', ({ body }) => {
    const message = Buffer.from(proofText(body.nonce));
    return {
      serverId: state.server.id,
      signature: sign(null, message, state.keys.privateKey).toString('hex'),
    };
  });

  route('PATCH /server', 'owner', ({ body, now }) => {
    Object.assign(state.server, body);
    return describeServer(state, now);
  });
}
