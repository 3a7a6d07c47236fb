import { useEffect } from 'react';
import { describeError } from '../../../api/ApiError';
import { useServices } from '../../../hooks/useServices';
import { useSettled } from '../../../hooks/useSettled';
import { useOwnerView } from '../useOwnerView';
import { describeRatedSince, describeSeen } from './pickRules';

const EDITING_PAUSE_MS = 200;
const RETRY_MS = 2000;

/**
 * A `sentence` on how much the profile would see with these unsaved `limits`, and a
 * `warning` if a later rating hides any title that was ticked.
 */
export function useSeenCount(name, limits) {
  const { profiles } = useServices();
  const settled = useSettled(JSON.stringify(limits), EDITING_PAUSE_MS);
  const { data, error, refresh } = useOwnerView(settled, signal =>
    profiles.previewLimits(JSON.parse(settled), { signal }),
  );

  // The sentence has no room for a Retry button.
  useEffect(() => {
    const timer = error && setTimeout(refresh, RETRY_MS);
    return () => clearTimeout(timer);
  }, [error, refresh]);

  if (!data) {
    return { sentence: error ? describeError(error) : 'Counting…' };
  }
  const { ratedSinceCount } = data;
  return {
    sentence: describeSeen(name, data),
    warning: ratedSinceCount > 0 ? describeRatedSince(ratedSinceCount) : null,
  };
}
