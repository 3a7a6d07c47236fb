import { useEffect } from 'react';
import { describeError } from '../../api/ApiError';
import { hostOf, readPairingLink } from '../../lib/serverAddress';
import { showToast } from '../../stores/toasts';
import { confirm } from '../ui/confirm';
import { joinServer } from './joinServer';

// Anyone can send a link, so its address is not contacted until the user
// agrees.
async function followInvitation(services, { base, code }) {
  const { session, pairing } = services;
  const { server } = session.get();
  if (server) {
    showToast({
      message: `Already connected to ${server.name}. Sign out in Settings to use this link.`,
    });
    return;
  }
  const isAgreed = await confirm({
    title: `Connect to ${hostOf(base)}?`,
    message:
      'A link invites this phone to a Porchlight server. Connect only if you know who sent it.',
    confirmLabel: 'Connect to server',
  });
  try {
    if (isAgreed) {
      await joinServer(services, await pairing.lookUp([base]), code);
    }
  } catch (error) {
    showToast({ message: describeError(error) });
  }
}

/** Offers to pair when a pairing link or its QR code opens the app. */
export function usePairingLinks(services) {
  useEffect(() => {
    function onLink(link) {
      const invitation = link && readPairingLink(link);
      if (invitation) {
        followInvitation(services, invitation);
      }
    }
    services.platform.links.initial().then(onLink);
    return services.platform.links.subscribe(onLink);
  }, [services]);
}
