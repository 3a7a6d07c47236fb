import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import pick from 'lodash/pick';
import remove from 'lodash/remove';
import { newSource, sourceChanges } from '../../contract/sources';
import { requireHome } from './access';
import { pageOf } from './present';
import { parseOrRefuse, refuse } from './refuse';

const AT_REST = {
  isIndexing: false,
  filesFound: 0,
  filesToRead: 0,
  filesRead: 0,
};
const BEGUN = { ...AT_REST, isIndexing: true };
export const NOTHING_KEPT = {
  items: 0,
  played: 0,
  favorites: 0,
  playlistEntries: 0,
  corrections: 0,
  pictures: 0,
};

/** A row of `state.sources`. A scan stands still until a test moves it on. */
export const makeSource = fields => ({
  id: randomUUID(),
  type: 'movies',
  kind: 'folder',
  name: posix.basename(fields.path),
  state: 'online',
  problem: null,
  counts: {},
  problems: [],
  scan: AT_REST,
  ...fields,
});

const describe = ({ problems, ...source }) => ({
  ...source,
  problemCount: problems.length,
});

const asToldTo = ({ isRelayed }, source) =>
  isRelayed ? { ...source, path: '' } : source;

export function sourceRoutes({ route, state }) {
  state.removedSources ??= [];

  const homeRoute = (name, handler) =>
    route(name, 'owner', request => {
      requireHome(request);
      return handler(request);
    });

  const find = ({ id }) =>
    state.sources.find(source => source.id === id) ??
    refuse(404, 'That source no longer exists.');

  const takeRemoved = ({ id }) =>
    remove(state.removedSources, { id })[0] ??
    refuse(404, 'That source is not among the removed ones.');

  function requireFolder(path) {
    if (!state.folders.includes(path)) {
      refuse(422, `The server has no folder at "${path}".`);
    }
  }

  route('GET /sources', 'owner', caller =>
    state.sources.map(source => asToldTo(caller, describe(source))),
  );

  homeRoute('POST /sources', ({ body }) => {
    const fields = parseOrRefuse(newSource, body);
    requireFolder(fields.path);
    state.sources.push(makeSource({ ...fields, scan: BEGUN }));
    return describe(state.sources.at(-1));
  });

  homeRoute('PATCH /sources/:id', ({ params, body }) => {
    const source = find(params);
    const changes = parseOrRefuse(sourceChanges, body);
    requireFolder(changes.path ?? source.path);
    return describe(Object.assign(source, changes, { scan: BEGUN }));
  });

  route('DELETE /sources/:id', 'owner', ({ params }) => {
    const [source] = remove(state.sources, { id: find(params).id });
    state.removedSources.unshift({ ...source, removedAt: new Date() });
  });

  route('GET /removed-sources', 'owner', caller =>
    state.removedSources.map(source => ({
      ...pick(
        asToldTo(caller, source),
        'id',
        'type',
        'name',
        'kind',
        'path',
        'removedAt',
      ),
      kept: { ...NOTHING_KEPT, ...source.kept },
    })),
  );

  homeRoute('POST /removed-sources/:id/restore', ({ params }) => {
    state.sources.push({ ...takeRemoved(params), scan: BEGUN });
    return describe(state.sources.at(-1));
  });

  route('DELETE /removed-sources/:id', 'owner', ({ params }) => {
    takeRemoved(params);
  });

  route('POST /sources/:id/scan', 'owner', ({ params }) =>
    describe(Object.assign(find(params), { scan: BEGUN })),
  );

  route('POST /scan', 'owner', () => {
    state.sources.forEach(source => Object.assign(source, { scan: BEGUN }));
    return { state: state.sources.length > 0 ? 'indexing' : 'idle' };
  });

  route('GET /sources/:id/problems', 'owner', ({ params, query }) =>
    pageOf(find(params).problems, query),
  );

  homeRoute('GET /folders', ({ query: { path } }) => {
    if (!path) {
      return { path: null, parent: null, folders: [{ name: '/', path: '/' }] };
    }
    requireFolder(path);
    const folders = state.folders
      .filter(each => each !== '/' && posix.dirname(each) === path)
      .map(each => ({ name: posix.basename(each), path: each }));
    return { path, parent: path === '/' ? null : posix.dirname(path), folders };
  });
}
