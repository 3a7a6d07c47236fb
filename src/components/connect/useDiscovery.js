import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { baseOfFound } from '../../lib/serverAddress';

export const TIMEOUT_MS = 6000;

/**
 * The servers on the local network, as `{ id, name, base }`. `isOverdue` turns
 * true when nothing has been found for a while. The search still goes on.
 */
export function useDiscovery() {
  const { discovery, network } = useServices().platform;
  const [attempt, searchAgain] = useReducer(count => count + 1, 0);
  const [servers, setServers] = useState([]);
  const [isOverdue, setIsOverdue] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    const without = (list, id) => list.filter(server => server.id !== id);
    setServers([]);
    setIsOverdue(false);
    const timer = setTimeout(() => setIsOverdue(true), TIMEOUT_MS);
    const stopBrowsing = discovery.browse({
      onFound({ id, name, ...address }) {
        const found = { id, name, base: baseOfFound(address) };
        setIsDenied(false);
        setServers(list => [...without(list, id), found]);
      },
      onLost: id => setServers(list => without(list, id)),
      onDenied: () => setIsDenied(true),
    });
    discovery.checkAccess().then(access => {
      if (isCurrent && access !== 'unknown') {
        setIsDenied(access === 'denied');
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      stopBrowsing();
    };
  }, [discovery, attempt]);

  // The user may have left to grant the permission or to join the Wi-Fi.
  useEffect(() => network.subscribe(searchAgain), [network]);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && searchAgain(),
    );
    return () => subscription.remove();
  }, []);

  return { servers, isOverdue, isDenied, searchAgain };
}
