import { scratchFolder } from '../../support/scratch';
import { readFolder } from './importing';
import { writePlex } from './writePlex';

export const ACCOUNT_ID = '1';

/** An import that is ready to run, with one account and one film that did not match. */
export function addSmallPreview(owner) {
  const folder = scratchFolder();
  const paths = [`${folder}/Lost.mp4`];
  writePlex(folder, {
    accounts: [{ id: ACCOUNT_ID, name: 'Noor' }],
    items: [{ key: '1', kind: 'movie', title: 'Lost', paths }],
  });
  return readFolder(owner, folder);
}
