import { useState } from 'react';
import {
  clearHistory,
  deleteHistoryEntry,
  fetchHistory,
  restoreHistoryEntry,
} from '../../api/history';
import { usePagedView } from '../../hooks/usePagedView';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useServices } from '../../hooks/useServices';
import { showRemovalToast } from '../../stores/removalToast';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { confirm } from '../ui/confirm';

const VIEW_KEY = 'history';

const CLEAR_QUESTION = {
  title: 'Clear your history?',
  message:
    "This can't be undone. Your watched marks and the places where you left off stay.",
  confirmLabel: 'Clear history',
  destructive: true,
};

/** The open profile's history: its paged `view`, `entries`, `remove(entry)` and `askToClear()`. */
export function useHistory() {
  const { client, views } = useServices();
  const view = usePagedView(VIEW_KEY, fetchHistory);
  const [removedIds, setRemovedIds] = useState([]);
  useRefreshOnReturn(VIEW_KEY);

  async function save(saving) {
    const wasSaved = await toastOnFailure(saving);
    views.invalidate(VIEW_KEY);
    return wasSaved;
  }

  async function remove(entry) {
    setRemovedIds(ids => [...ids, entry.id]);
    if (await save(deleteHistoryEntry(client, entry))) {
      const undo = () => save(restoreHistoryEntry(client, entry));
      showRemovalToast({ list: VIEW_KEY, title: entry.item.title, undo });
    } else {
      setRemovedIds(ids => ids.filter(id => id !== entry.id));
    }
  }

  async function askToClear() {
    if (await confirm(CLEAR_QUESTION)) {
      await save(clearHistory(client));
    }
  }

  const entries = view.items.filter(entry => !removedIds.includes(entry.id));
  return { view, entries, remove, askToClear };
}
