import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { pageHeading } from '../parts/layout.js';
import { loadRemoved, removedList } from '../parts/removedList.js';
import { emptyState } from '../parts/states.js';
import { describeScanState } from '../sources/describeScanState.js';
import { loadSources, sourceCards, startScan } from '../sources/sourceCards.js';
import { askForNewSource } from '../sources/sourceDialogs.js';

const NO_FOLDERS = {
  iconName: 'folder',
  title: 'No folders yet',
  hint: 'Add the folders that hold your movies, TV, music and photos. Porchlight reads them where they sit.',
};

const scanAllButton = () =>
  button({
    label: 'Scan all',
    onClick: () => startScan('scan', 'every folder'),
  });

const load = async () => ({
  ...(await loadSources()),
  removed: await loadRemoved('sources'),
});

function draw({ server, sources, scan, removed }) {
  const hasSources = sources.length > 0;
  const addButton = button({
    label: 'Add a folder',
    look: 'filled',
    iconName: 'plus',
    onClick: () => askForNewSource(server),
  });
  return html`
    ${pageHeading({
      overline: server.name,
      title: 'Folders',
      lead: hasSources && describeScanState(scan),
      actions: [when(hasSources, scanAllButton), addButton],
    })}
    ${hasSources ? sourceCards(server, sources) : emptyState(NO_FOLDERS)}
    ${removedList(removed)}
  `;
}

export const foldersSection = {
  id: 'folders',
  title: 'Folders',
  icon: 'folder',
  open: () => ({ load, draw }),
};
