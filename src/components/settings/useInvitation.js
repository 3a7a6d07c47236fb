import {
  fetchInvitation,
  inviteDevice,
  tieInvitation,
} from '../../api/invitations';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';

const VIEW_KEY = 'invitation';
const CHECK_EVERY_MS = 1500;

function endedIfGone(error) {
  if (error.status !== 404) {
    throw error;
  }
  return { state: 'ended' };
}

/** Makes one invitation with `choices`, and follows it until it is used or ends. */
export function useInvitation(choices) {
  const { client, pairing } = useServices();

  // Every view reloads on reconnecting, and that must not make a second
  // invitation.
  async function load(_client, signal, made) {
    if (!made) {
      await pairing.refreshServer();
      return inviteDevice(client, choices);
    }
    const news = fetchInvitation(client, made.id, { signal }).catch(
      endedIfGone,
    );
    return { ...made, ...(await news) };
  }

  const view = useServerView(VIEW_KEY, load, { keep: false });
  useRefreshEvery(CHECK_EVERY_MS, {
    prefix: VIEW_KEY,
    isWanted: view.data?.state === 'open',
  });

  async function tie(profileIds) {
    const tied = await tieInvitation(client, view.data.id, profileIds);
    view.setData(made => ({ ...made, ...tied }));
  }

  return { view, tie };
}
