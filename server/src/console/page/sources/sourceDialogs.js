import {
  moveQuestion,
  removalQuestion,
  SOURCE_TYPE_NAMES,
  sourceTypesOf,
} from '/app/lib/describeSource';
import { api } from '../api.js';
import { redraw } from '../drawing.js';
import { html, when } from '../html.js';
import { chips } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { createFolderPicker } from './folderPicker.js';
import { locationKinds } from './locationKinds.js';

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
  const kinds = locationKinds.filter(({ editions }) =>
    editions.includes(edition),
  );
  let kind;
  let drawFields;

  function chooseKind(id) {
    kind = kinds.find(each => each.id === id);
    drawFields = kind.createFields();
    redraw();
  }

  const kindChips = () =>
    chips({
      legend: 'Where it is',
      name: 'kind',
      chosen: kind.id,
      options: kinds.map(({ id, label }) => ({ value: id, label })),
      onChange: chooseKind,
    });

  chooseKind(kinds[0].id);
  openDialog({
    title: 'Add a folder',
    isWide: true,
    draw: () =>
      html`${typeChips(edition, type)} ${when(kinds.length > 1, kindChips)}
      ${drawFields()}`,
    confirmLabel: 'Add this folder',
    onConfirm: fields =>
      api.post('sources', { type: fields.type, ...kind.toSource(fields) }),
  });
}

export function askForNewPath(source) {
  const { startPath, ...question } = moveQuestion(source);
  openDialog({
    ...question,
    isWide: true,
    draw: createFolderPicker(startPath),
    onConfirm: ({ path }) => api.patch(`sources/${source.id}`, { path }),
  });
}

export function askToRemove(source) {
  openDialog({
    ...removalQuestion(source),
    onConfirm: () => api.delete(`sources/${source.id}`),
  });
}
