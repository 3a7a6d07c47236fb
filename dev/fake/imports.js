import { randomUUID } from 'node:crypto';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import remove from 'lodash/remove';
import sumBy from 'lodash/sumBy';
import { importChanges, importRun, newImport } from '../../contract/imports';
import { requireHome } from './access';
import { pageOf } from './present';
import { parseOrRefuse, refuse } from './refuse';

export const makeAccount = fields => ({
  id: randomUUID(),
  profileId: null,
  watchedCount: 0,
  resumeCount: 0,
  favoriteCount: 0,
  playlistCount: 0,
  ...fields,
});

/** A row of `state.imports`. Its work stands still until a test moves it on. */
export const makeImport = fields => ({
  id: randomUUID(),
  product: 'plex',
  path: '/apps/plex',
  state: 'ready',
  problem: null,
  progress: null,
  counts: [],
  accounts: [],
  misses: [],
  repeatsDaily: false,
  createdAt: new Date().toISOString(),
  startedAt: null,
  doneAt: null,
  ...fields,
});

const asToldTo = ({ isRelayed }, found) => ({
  ...omit(found, 'misses'),
  path: isRelayed ? '' : found.path,
  matchedCount: sumBy(found.counts, 'matchedCount'),
  unmatchedCount: sumBy(found.counts, 'unmatchedCount'),
});

const isBare = ({ description, genres, people }) =>
  !description && genres.length === 0 && people.length === 0;

export function importRoutes({ route, state }) {
  state.imports ??= [];
  // Each is `{ product, path }`. One that `isUsual` may have a `problem`.
  state.dataFolders ??= [];

  const find = ({ id }) =>
    state.imports.find(found => found.id === id) ??
    refuse(404, 'There is no such import.');

  function placesBelow(top) {
    const places = state.dataFolders.filter(({ path }) => path.startsWith(top));
    return places.length > 0
      ? places
      : refuse(422, `Found no data of another server in "${top}".`);
  }

  function addProfile(fields) {
    const id = randomUUID();
    state.profiles.push({ id, avatar: 'lamp', isOwner: false, ...fields });
    return id;
  }

  route('GET /missing-details', 'owner', () => {
    const countOf = kind =>
      state.items.filter(item => item.kind === kind && isBare(item)).length;
    return { movieCount: countOf('movie'), seriesCount: countOf('series') };
  });

  route('GET /import-places', 'owner', request => {
    requireHome(request);
    const places = request.query.path
      ? placesBelow(request.query.path)
      : state.dataFolders.filter(place => place.isUsual);
    return places.map(place => omit(place, 'isUsual'));
  });

  route('GET /imports', 'owner', request =>
    state.imports.map(found => asToldTo(request, found)),
  );

  route('POST /imports', 'owner', request => {
    requireHome(request);
    const places = placesBelow(parseOrRefuse(newImport, request.body).path);
    if (places.length > 1) {
      refuse(422, 'There is more than one library here.');
    }
    const [{ product, path }] = places;
    const isOfPlace = found => found.path === path;
    if (!state.imports.some(isOfPlace)) {
      state.imports.push(makeImport({ product, path }));
    }
    const found = state.imports.find(isOfPlace);
    Object.assign(found, { state: 'reading', problem: null });
    return asToldTo(request, found);
  });

  route('GET /imports/:id/unmatched', 'owner', request => {
    requireHome(request);
    return pageOf(find(request.params).misses, request.query);
  });

  route('POST /imports/:id/run', 'owner', request => {
    const found = find(request.params);
    const { profiles, newProfiles } = parseOrRefuse(importRun, request.body);
    if (profiles || newProfiles) {
      const idOf = { ...profiles, ...mapValues(newProfiles, addProfile) };
      for (const account of found.accounts) {
        account.profileId = idOf[account.id] ?? null;
      }
    }
    const startedAt = new Date(request.now).toISOString();
    Object.assign(found, { state: 'importing', problem: null, startedAt });
    return asToldTo(request, found);
  });

  route('PATCH /imports/:id', 'owner', request => {
    const changes = parseOrRefuse(importChanges, request.body);
    return asToldTo(request, Object.assign(find(request.params), changes));
  });

  route('DELETE /imports/:id', 'owner', ({ params }) => {
    remove(state.imports, { id: find(params).id });
  });
}
