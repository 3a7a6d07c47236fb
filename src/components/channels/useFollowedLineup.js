import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { fetchRevision } from '../../api/channelRevision';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

const CHECK_EVERY_MS = 25_000;

/** A list is as old as its first page, so a later page must not lend it a newer revision. */
export const withFirstRevision = fetchPage => async (client, options) => {
  const { revision, ...page } = await fetchPage(client, options);
  return options.cursor ? page : { ...page, revision };
};

/**
 * Reloads the views under `key` once the server's channels are no longer at the
 * `revision` that is shown. It asks only while the screen can be seen.
 */
export function useFollowedLineup(key, revision) {
  const { client, views } = useServices();
  const isOnline = useSession().link !== 'offline';
  const isOn = useIsFocused() && isOnline && Boolean(revision);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let timer;

    async function check() {
      // A check that fails is not worth a message, since another soon follows.
      const latest = await fetchRevision(client, { signal }).catch(() => null);
      if (latest && latest.revision !== revision) {
        await views.invalidate(key);
      }
    }

    function checkLater() {
      if (isOn && !signal.aborted) {
        timer = setTimeout(async () => {
          // Timers go on in the background while music plays.
          if (AppState.currentState !== 'background') {
            await check();
          }
          checkLater();
        }, CHECK_EVERY_MS);
      }
    }

    checkLater();
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [client, isOn, key, revision, views]);
}
