import { openBackupsStep } from './backupsStep.js';
import { openFoldersStep } from './foldersStep.js';
import { openImportStep } from './importStep.js';
import { openPhoneStep } from './phoneStep.js';
import { openScanStep } from './scanStep.js';

/** The first run, offered until a phone has paired. A step is shaped like a section. */
export const steps = [
  { id: 'setup-folders', title: 'Add folders', open: openFoldersStep },
  { id: 'setup-scan', title: 'Scan', open: openScanStep },
  { id: 'setup-import', title: 'Move in', open: openImportStep },
  { id: 'setup-backups', title: 'Backups', open: openBackupsStep },
  { id: 'setup-phone', title: 'Pair a phone', open: openPhoneStep },
];
