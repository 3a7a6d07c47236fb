import { REFUSALS } from '../../../relay/protocol';

/** Why a relay could not be dialled, as a sentence for the owner. */
export function describeFailure({ code = '', message }, relayUrl) {
  const { host } = new URL(relayUrl);
  if (['ENOTFOUND', 'EAI_AGAIN'].includes(code)) {
    return `Can't find ${host}. Check its spelling, and that the server is online.`;
  }
  if (/CERT|SIGNATURE/.test(code)) {
    return `The certificate of ${host} can't be trusted. It needs a current one for that name, from a public authority.`;
  }
  if (/^(EPROTO|ERR_SSL)/.test(code)) {
    return `${host} doesn't answer over HTTPS. Put the relay behind TLS, or check the port.`;
  }
  // ws gives no code for an answer that is not a WebSocket's.
  if (/^Unexpected server response: 50[234]/.test(message)) {
    return `${host} answers, but the relay behind it isn't running.`;
  }
  if (/^(Unexpected server response|Parse Error)/.test(message)) {
    return `${host} answers, but not as a Porchlight relay. Check the address, and that its proxy passes WebSockets on.`;
  }
  return `Can't reach ${host}. Check the address, and that the relay is running.`;
}

/** Why a relay closed the tunnel, as a sentence for the owner. */
export function describeClosing(closeCode, { relayUrl, remoteId }) {
  const { host, origin } = new URL(relayUrl);
  const reasons = {
    [REFUSALS.badClaim]: `${host} didn't accept this server's key. Check that the relay is up to date.`,
    [REFUSALS.otherAddress]: `The relay doesn't know itself by this address. Start it with RELAY_URL=${origin}`,
    [REFUSALS.notListed]: `${host} takes only the homes that it lists. Add ${remoteId} to its RELAY_HOMES, and restart it.`,
    [REFUSALS.full]: `${host} has no room for another home.`,
    [REFUSALS.replaced]: `Another server with this one's key has connected to ${host}. Switch one of them off.`,
  };
  return reasons[closeCode] ?? `The connection to ${host} was lost.`;
}
