import { createClient } from '../api/createClient';
import { createKeyCheck } from '../api/proof';
import { Transport } from '../api/Transport';
import { createWaitCheck } from '../api/waiting';
import { createStore } from '../utils/createStore';
import { createLocks } from './createLocks';
import { createOfflinePins } from './createOfflinePins';
import { createPairing } from './createPairing';
import { createProfileAccess } from './createProfileAccess';
import { createProfiles } from './createProfiles';

/** Wires the parts that reach the server and say who is calling. */
export function createConnection({ platform, session, http }) {
  const { network, discovery, secrets, randomBytes, deviceName } = platform;
  const transport = new Transport({
    session,
    network,
    discovery,
    keyHolderAt: createKeyCheck({ http, randomBytes }),
    stillWaits: createWaitCheck({ http, session }),
  });
  const limitsStamp = createStore(null);
  const onLimitsStamp = stamp => stamp && limitsStamp.set(stamp);
  const clientWith = hooks =>
    createClient({ http, session, transport, onLimitsStamp, ...hooks });

  const deviceClient = clientWith();
  const offlinePins = createOfflinePins({ secrets, randomBytes });
  const locks = createLocks({ session, deviceClient, offlinePins });
  const access = createProfileAccess({ session, deviceClient, locks });
  // The Profile picker acts for the owner without entering that profile.
  const ownerClient = clientWith({
    identify: () =>
      access.identify().then(id => id ?? session.get().grantedProfileId),
  });
  const client = clientWith({
    identify: access.identify,
    onRefusal: access.onRefusal,
  });

  return {
    transport,
    client,
    limitsStamp,
    pairing: createPairing({
      http,
      session,
      deviceClient,
      profileClient: client,
      locks,
      deviceName,
    }),
    profiles: createProfiles({
      session,
      access,
      locks,
      deviceClient,
      ownerClient,
    }),
  };
}
