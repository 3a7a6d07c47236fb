import { useEffect, useState } from 'react';
import { describeError } from '../../api/ApiError';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { confirm } from '../ui/confirm';

const REFRESH_EVERY_MS = 5000;

/** The owner's switch. `problem` is why it failed, or why the relay is down. */
export function useRemoteAccess() {
  const { pairing } = useServices();
  const { server, link } = useSession();
  const [wanted, setWanted] = useState(null);
  const [refusal, setRefusal] = useState(null);

  // The relay can come and go, and the console has the same switch.
  useEffect(() => {
    const refresh = () => Promise.allSettled([pairing.refreshServer()]);
    const timer = setInterval(refresh, REFRESH_EVERY_MS);
    refresh();
    return () => clearInterval(timer);
  }, [pairing]);
  useEffect(() => setRefusal(null), [server.remoteAccess, server.relayUrl]);

  const mayCutThisPhoneOff = () =>
    confirm({
      title: 'Turn off remote access?',
      message: `This phone is away, so it loses ${server.name} at once. You can turn remote access on again only at home.`,
      confirmLabel: 'Turn off',
      destructive: true,
    });

  async function turn(remoteAccess) {
    if (!remoteAccess && link === 'remote' && !(await mayCutThisPhoneOff())) {
      return;
    }
    setWanted(remoteAccess);
    setRefusal(null);
    await pairing
      .changeServer({ remoteAccess })
      .catch(error => setRefusal(describeError(error)));
    setWanted(null);
  }

  return {
    isOn: wanted ?? Boolean(server.remoteAccess),
    isChanging: wanted !== null,
    problem: refusal ?? server.relayProblem,
    turn,
  };
}
