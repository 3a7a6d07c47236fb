import { act } from '@testing-library/react-native';
import { makeAccount, makeImport } from '../../dev/fake/imports';
import { createFakeServer } from '../../dev/fakeServer';
import { RELAY_URL } from './createTestServices';
import { openFromMenu, tap } from './gestures';
import { renderApp } from './renderApp';

/** Long enough for a screen to ask again how far an import is. */
export const NEXT_REFRESH = { timeout: 20_000 };

export const HAS_RUN = {
  state: 'done',
  startedAt: '2026-03-01T10:00:00.000Z',
  doneAt: '2026-03-01T10:01:00.000Z',
};

/** A preview whose accounts are the owner's namesake and a child with no profile. */
export const plexImport = fields =>
  makeImport({
    counts: [
      { kind: 'movie', matchedCount: 146, unmatchedCount: 2 },
      { kind: 'episode', matchedCount: 812, unmatchedCount: 0 },
    ],
    accounts: [
      makeAccount({ name: 'robin', watchedCount: 212, resumeCount: 3 }),
      makeAccount({ name: 'mia_2019', watchedCount: 40 }),
    ],
    ...fields,
  });

/** Opens Move in from Settings, on a fake server with this `state`. */
export async function openMovingIn(state) {
  const server = createFakeServer(state);
  Object.assign(server.state.server, {
    remoteAccess: true,
    remoteUrl: RELAY_URL,
  });
  const phone = await renderApp({ server });
  await openFromMenu('Settings');
  await tap('Moving from another server?');

  async function leaveHome() {
    phone.hosts.clear();
    phone.hosts.set(RELAY_URL, server);
    await act(() => phone.services.transport.confirm());
  }
  return { ...phone, leaveHome };
}

export async function openImport(found, state) {
  const phone = await openMovingIn({
    imports: [found],
    dataFolders: [found],
    ...state,
  });
  await tap(/^(Plex|IMDb catalogue), /);
  return { ...phone, found };
}
