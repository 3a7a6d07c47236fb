import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { fetchMissingDetails } from '../../api/imports';
import { useProfileValue } from '../../hooks/useProfileValue';
import { useServerView } from '../../hooks/useServerView';
import { isWorthANotice } from './homeRules';

/**
 * Gives the `counts` of titles without details, or null if Home should not tell of
 * them, and `putAway()`.
 */
export function useMissingDetails(hasRows) {
  const { data } = useServerView('home:missingDetails', (client, signal) =>
    fetchMissingDetails(client, { signal }),
  );
  const count = data && data.movieCount + data.seriesCount;
  const [putAwayAt, setPutAwayAt] = useProfileValue('missingDetails', null);

  // Once some have been given details, new bare ones are counted from what is left.
  useEffect(() => {
    if (putAwayAt !== null && count < putAwayAt) {
      setPutAwayAt(count);
    }
  }, [count, putAwayAt, setPutAwayAt]);

  // A late answer would push the rows down under a finger, so it waits until Home
  // is out of sight. One that arrives with the rows is drawn with them.
  const isWanted = isWorthANotice(count, putAwayAt);
  const areRowsInSight = useIsFocused() && hasRows;
  const [wereRowsInSight, setWereRowsInSight] = useState(false);
  useEffect(() => setWereRowsInSight(areRowsInSight), [areRowsInSight]);
  const [hasPlace, setHasPlace] = useState(isWanted);
  if (isWanted !== hasPlace && !wereRowsInSight) {
    setHasPlace(isWanted);
  }

  return {
    counts: hasRows && hasPlace && isWanted ? data : null,
    putAway: () => setPutAwayAt(count),
  };
}
