import { useState } from 'react';
import { forgetPick, pickMatch } from '../../api/catalogue';
import { useServices } from '../../hooks/useServices';
import { pauseTaps } from '../../stores/tapPause';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { showToast } from '../../stores/toasts';
import { nameWork } from './describeMatch';

/**
 * `pick(match, work)` saves a work, or null for none, and resolves to whether it did.
 * Meanwhile `saving` is `{ itemId, workId }`.
 */
export function usePicking() {
  const { client, views } = useServices();
  const [saving, setSaving] = useState(null);

  async function putBack({ id, isPicked, workId }) {
    await toastOnFailure(
      isPicked ? pickMatch(client, id, workId) : forgetPick(client, id),
    );
    await views.invalidate();
  }

  async function pick(match, work) {
    const workId = work?.id ?? null;
    setSaving({ itemId: match.id, workId });
    const wasSaved = await toastOnFailure(pickMatch(client, match.id, workId));
    if (wasSaved) {
      // The next pick waits only for the list, though any view may have changed.
      await views.invalidate('doubtfulMatches');
      views.invalidate();
      // In a list, the next title's candidates have moved under the finger.
      pauseTaps();
      showToast({
        message: work
          ? `Matched to ${nameWork(work)}`
          : `${match.title} has no match now`,
        undo: match.hasCatalogue === false ? undefined : () => putBack(match),
        givesWay: true,
      });
    }
    setSaving(null);
    return wasSaved;
  }

  return { pick, saving };
}
