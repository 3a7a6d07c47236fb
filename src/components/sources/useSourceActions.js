import { removalQuestion } from '../../../contract/wording/describeRemoval';
import {
  moveQuestion,
  SOURCE_TYPE_NAMES,
} from '../../../contract/wording/describeSource';
import { describeError } from '../../api/ApiError';
import { removeSource } from '../../api/removed';
import { addSource, moveSource, scanSource } from '../../api/sources';
import { useServices } from '../../hooks/useServices';
import { openSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { confirm } from '../ui/confirm';
import { FolderBrowserSheet } from './FolderBrowserSheet';
import { SOURCES_KEY } from './useSources';

/** What the owner can do with sources: `add(type)`, and `move`, `scan` or `remove` one. */
export function useSourceActions() {
  const { client, views } = useServices();
  const refreshList = () => views.invalidate(SOURCES_KEY);

  async function report(change, doneMessage) {
    const message = await change.then(() => doneMessage, describeError);
    showToast({ message });
    await views.invalidate();
  }

  return {
    add: type =>
      openSheet(FolderBrowserSheet, {
        title: `Choose a folder for ${SOURCE_TYPE_NAMES[type]}`,
        message: 'Everything inside it is read, and nothing is changed.',
        confirmLabel: 'Add this folder',
        onChoose: path => addSource(client, { type, path }).then(refreshList),
      }),

    move: source =>
      openSheet(FolderBrowserSheet, {
        ...moveQuestion(source),
        onChoose: path => moveSource(client, source.id, path).then(refreshList),
      }),

    scan: source =>
      report(
        scanSource(client, source.id),
        `Looking for changes in ${source.name}`,
      ),

    async remove(source) {
      if (await confirm(removalQuestion(source.name, 'folder'))) {
        showToast({ message: `Removing ${source.name}…` });
        await report(removeSource(client, source.id), `${source.name} removed`);
      }
    },
  };
}
