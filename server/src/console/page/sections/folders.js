import { api } from '../api.js';
import { when } from '../html.js';
import { missingDetailsCard } from '../imports/missingDetails.js';
import { button } from '../parts/controls.js';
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
  missingDetails: await api.get('missing-details'),
  removed: await loadRemoved('sources'),
});

const heading = ({ server, sources, scan }) => ({
  lead: sources.length > 0 && describeScanState(scan),
  actions: [
    when(sources.length, scanAllButton),
    button({
      label: 'Add a folder',
      look: 'filled',
      iconName: 'plus',
      onClick: () => askForNewSource(server),
    }),
  ],
});

const draw = ({ server, sources, removed, scan, missingDetails }) => [
  missingDetailsCard({ scan, missingDetails }, '#imports'),
  sources.length > 0 ? sourceCards(server, sources) : emptyState(NO_FOLDERS),
  removedList(removed),
];

export const openFolders = () => ({ load, heading, draw });
