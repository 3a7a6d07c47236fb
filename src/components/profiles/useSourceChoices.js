import { useCallback, useEffect, useState } from 'react';
import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { useServices } from '../../hooks/useServices';

const choicesOf = ({ folders, subscriptions }) => [
  ...folders.map(({ id, name, path }) => ({ id, name, detail: path })),
  ...subscriptions.map(({ id, title, type }) => ({
    id,
    name: title,
    detail: ABOUT_TYPE[type].heading,
  })),
];

/**
 * Every folder and subscription as `{ id, name, detail }`, in a view's shape.
 * `useServerView` needs an open profile, and the Profile picker has none.
 */
export function useSourceChoices() {
  const { profiles } = useServices();
  const [answer, setAnswer] = useState({});

  const refresh = useCallback(() => {
    setAnswer({});
    profiles.listSources().then(
      sources => setAnswer({ data: choicesOf(sources) }),
      error => setAnswer({ error }),
    );
  }, [profiles]);
  useEffect(refresh, [refresh]);

  return { ...answer, refresh };
}
