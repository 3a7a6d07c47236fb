import { createFolderPicker } from './folderPicker.js';

/**
 * Where a source's files can be. `createFields()` returns the function that
 * draws a kind's fields, and `toSource(fields)` makes of their values that
 * kind's part of POST /sources. The dialog offers a choice once an edition has
 * more than one.
 */
export const locationKinds = [
  {
    id: 'folder',
    label: 'Folder, drive or share',
    editions: ['standard', 'studio'],
    createFields: createFolderPicker,
    toSource: ({ path }) => ({ path }),
  },
];
