import { scratchFolder } from '../../support/scratch';
import { importFolder } from './importing';
import { writeCatalogue } from './writeCatalogue';

export const WORK_ID = 'tt8000001';

/** Imports a catalogue of one comedy, "Harbour" from 2001. */
export function addSmallCatalogue(owner) {
  const film = {
    id: WORK_ID,
    title: 'Harbour',
    year: 2001,
    genres: ['Comedy'],
  };
  return importFolder(owner, writeCatalogue(scratchFolder(), [film]));
}
