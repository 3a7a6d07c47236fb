import { removalQuestion } from '/contract/wording/describeRemoval';
import {
  moveQuestion,
  SOURCE_TYPE_NAMES,
  sourceTypesOf,
} from '/contract/wording/describeSource';
import { api } from '../api.js';
import { html } from '../html.js';
import { chips } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { createLocationChooser } from './locationKinds.js';

const typeChips = (edition, chosen) =>
  chips({
    legend: 'What it holds',
    name: 'type',
    chosen,
    options: sourceTypesOf(edition).map(value => ({
      value,
      label: SOURCE_TYPE_NAMES[value],
    })),
  });

export function askForNewSource({ edition }, type) {
  const location = createLocationChooser(edition);
  openDialog({
    title: 'Add a folder',
    isWide: true,
    draw: () => html`${typeChips(edition, type)} ${location.draw()}`,
    confirmLabel: 'Add this folder',
    onConfirm: fields =>
      api.post('sources', { type: fields.type, ...location.toSource(fields) }),
  });
}

export function askForNewLocation({ edition }, source) {
  const { startPath, ...question } = moveQuestion(source);
  const location = createLocationChooser(edition, { source, startPath });
  openDialog({
    ...question,
    isWide: true,
    draw: location.draw,
    onConfirm: fields =>
      api.patch(`sources/${source.id}`, location.toSource(fields)),
  });
}

export function askToRemove(source) {
  openDialog({
    ...removalQuestion(source.name, 'folder'),
    onConfirm: () => api.delete(`sources/${source.id}`),
  });
}
