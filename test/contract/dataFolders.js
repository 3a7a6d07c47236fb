// Each adds a Plex folder that knows the film "Heron", which Ada has watched, and a
// film that is not here. It gives the folder's `path`, and `finishWork()`, which ends
// the reading or the run that the fake would stand still in.
import { makeAccount } from '../../dev/fake/imports';
import { writePlex } from '../../server/test/imports/support/writePlex';
import { scratchFolder } from '../../server/test/support/scratch';

const GONE = { kind: 'movie', title: 'Gone', path: '/data/Gone.mkv' };

export function addFakePlex(state) {
  const path = '/apps/plex';
  state.dataFolders.push({ product: 'plex', path });

  const after = {
    reading: () => ({
      state: 'ready',
      counts: [{ kind: 'movie', matchedCount: 1, unmatchedCount: 1 }],
      accounts: [makeAccount({ id: '1', name: 'Ada', watchedCount: 1 })],
      misses: [{ ...GONE, reason: 'noFile' }],
    }),
    importing: () => ({ state: 'done', doneAt: new Date().toISOString() }),
  };
  const finishWork = () =>
    state.imports.forEach(found =>
      Object.assign(found, after[found.state]?.()),
    );
  return { path, finishWork };
}

export function addRealPlex() {
  const path = writePlex(scratchFolder(), {
    accounts: [{ id: '1', name: 'Ada' }],
    items: [
      {
        key: 'heron',
        kind: 'movie',
        title: 'Heron',
        paths: ['/data/Heron (2019).mp4'],
      },
      { key: 'gone', kind: GONE.kind, title: GONE.title, paths: [GONE.path] },
    ],
    viewings: [{ accountId: '1', itemKey: 'heron', isWatched: true }],
  });
  return { path, finishWork() {} };
}
