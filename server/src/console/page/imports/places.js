import { nameImport, WAYS_TO_DETAILS } from '/contract/wording/describeImport';
import { api } from '../api.js';
import { html } from '../html.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { emblem } from '../parts/icon.js';
import { listPanel, rowActions } from '../parts/layout.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { showToast } from '../parts/toast.js';
import { createFolderPicker } from '../sources/folderPicker.js';
import { productEmblem } from './importCard.js';
import { readFolder } from './requests.js';

const SERVER_QUESTION = {
  title: 'Where is its data?',
  message: WAYS_TO_DETAILS.server.steps[0],
};

const IF_CLOSED =
  'Let the account that runs Porchlight read it, or choose a copy of the folder.';

const describePlace = ({ path, problem }) =>
  problem
    ? html`<span class="failed">${problem}</span><br />${IF_CLOSED}`
    : path;

/**
 * The folders that can be imported.
 * - `draw(imports)` lists those that are not imported yet.
 * - `askForFolder({ title, message })` lets the owner choose another.
 */
export function createImportPlaces() {
  const placeAt = new Map();
  const offer = places => places.forEach(each => placeAt.set(each.path, each));
  const reading = createTask(async ({ product, path }) => {
    await readFolder({ path });
    // A folder that could be read no longer has a problem.
    offer([{ product, path }]);
  });

  // This may wake a disk, so it is asked once, and the page does not wait for it.
  const looking = createTask(() => api.get('import-places').then(offer));
  looking.run();

  async function searchFolder({ path }) {
    const places = await api.get('import-places', { path });
    if (places.length === 1) {
      await readFolder(places[0]);
    } else {
      offer(places);
      showToast(`Found ${places.length} libraries. Choose one to preview.`);
    }
  }

  const askForFolder = question =>
    openDialog({
      ...question,
      isWide: true,
      draw: createFolderPicker('', { withHidden: true }),
      confirmLabel: 'Use this folder',
      onConfirm: searchFolder,
    });

  const placeRow = place => ({
    id: place.path,
    leading: productEmblem(place),
    name: nameImport(place),
    detail: describePlace(place),
    trailing: rowActions(
      button({
        label: place.problem ? 'Try again' : 'Preview',
        about: `${nameImport(place)} in ${place.path}`,
        isBusy: reading.isBusy,
        onClick: () => reading.run(place),
      }),
    ),
  });

  function describeSearch(imports) {
    if (looking.isBusy) {
      return 'Looking in the usual places on this computer.';
    }
    const isEmpty = placeAt.size + imports.length === 0 && !looking.error;
    return isEmpty && 'None was found in the usual places on this computer.';
  }

  const otherFolderRow = () => ({
    id: 'other',
    leading: emblem('folder'),
    name: placeAt.size > 0 ? 'Another folder' : 'Plex, Jellyfin, Emby or Kodi',
    detail:
      "A server's data folder, such as its Docker volume or a copy from another computer.",
    trailing: rowActions(
      button({
        label: 'Choose folder',
        about: 'another server',
        onClick: () => askForFolder(SERVER_QUESTION),
      }),
    ),
  });

  function draw(imports) {
    const places = [...placeAt.values()].filter(
      place => !imports.some(({ path }) => path === place.path),
    );
    const rows = [...places.map(placeRow), otherFolderRow()];
    return [
      errorText(reading.error ?? looking.error),
      listPanel('From another server', rows, describeSearch(imports)),
    ];
  }

  return { draw, askForFolder };
}
