import { backupsStep } from './backupsStep.js';
import { foldersStep } from './foldersStep.js';
import { phoneStep } from './phoneStep.js';
import { scanStep } from './scanStep.js';

/** The first run, offered until a phone has paired. A step is shaped like a section. */
export const steps = [foldersStep, scanStep, backupsStep, phoneStep];
