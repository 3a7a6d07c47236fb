import { formatBytes } from '/contract/wording/formatBytes';
import { joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { redraw } from '../drawing.js';
import { html } from '../html.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { emblem } from '../parts/icon.js';
import { listPanel, rowActions } from '../parts/layout.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { createFolderPicker } from '../sources/folderPicker.js';
import { refresh } from '../view.js';

const SAME_DISK = "The server's own disk. If it fails, the backups go with it.";
const IN_USE = html`<span class="badge">In use</span>`;

const choose = ({ path }) => api.put('backups/folder', { path });

function askForFolder() {
  openDialog({
    title: 'Choose a folder for backups',
    isWide: true,
    draw: createFolderPicker(),
    confirmLabel: 'Use this folder',
    onConfirm: choose,
  });
}

const presentRow = ({ folder, isFolderFixed, isOnDataDisk }) => ({
  leading: emblem('check'),
  name: folder,
  detail: [
    isFolderFixed ? 'Set by PORCHLIGHT_BACKUP_DIR. ' : '',
    isOnDataDisk ? SAME_DISK : 'New backups are saved here.',
  ],
  trailing: rowActions(IN_USE),
});

const otherFolderRow = () => ({
  leading: emblem('folder'),
  name: 'Another folder',
  detail: 'On a drive or a mounted share, outside your media folders.',
  trailing: button({ label: 'Choose folder', onClick: askForFolder }),
});

/** Gives `draw(status)`: where backups go, and the places where they could. */
export function createBackupPlaces() {
  let suggestions = [];
  const choosing = createTask(place => choose(place).then(refresh));

  // This wakes every disk, so it is asked once, and the page does not wait for it.
  api.get('backups/suggestions').then(
    found => {
      suggestions = found;
      redraw();
    },
    () => {},
  );

  const placeRow = ({ path, iconName, detail, look }) => ({
    leading: emblem(iconName),
    name: path,
    detail,
    trailing: rowActions(
      button({
        label: 'Use this',
        about: path,
        look,
        onClick: () => choosing.run({ path }),
      }),
    ),
  });

  function rowsOf(status) {
    const { folder, usualFolder, isFolderChosen, isFolderFixed } = status;
    if (isFolderFixed) {
      return [presentRow(status)];
    }
    const places = [
      ...suggestions.map(({ path, freeBytes }, index) => ({
        path,
        iconName: 'archive',
        detail: joinFacts(
          index === 0 && 'Suggested',
          'Another disk',
          `${formatBytes(freeBytes)} free`,
        ),
        look: index === 0 && !isFolderChosen ? 'filled' : 'outlined',
      })),
      { path: usualFolder, iconName: 'server', detail: SAME_DISK },
    ];
    const others = places.filter(place => place.path !== folder);
    return isFolderChosen
      ? [presentRow(status), ...others.map(placeRow), otherFolderRow()]
      : [...places.map(placeRow), otherFolderRow()];
  }

  return status => [
    errorText(choosing.error),
    listPanel('Where they go', rowsOf(status)),
  ];
}
