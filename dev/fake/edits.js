import pickBy from 'lodash/pickBy';
import { itemEdits } from '../../contract/edits';
import { findItem } from './present';
import { parseOrRefuse } from './refuse';

/** Corrections, for a library that lies in one folder of one source. */
export function editRoutes({ route, state }) {
  const scannedById = new Map();
  const folder = { sourceId: 'source', folder: '', name: 'Films', edits: {} };

  route('GET /items/:id/edits', 'owner', ({ params }) => ({
    editedFields: Object.keys(scannedById.get(params.id) ?? {}),
    folders: [folder],
  }));

  route('PATCH /items/:id', 'owner', ({ params, body }) => {
    const item = findItem(state, params.id);
    const edits = parseOrRefuse(itemEdits, body);
    const replaced = Object.fromEntries(
      Object.keys(edits).map(field => [field, item[field]]),
    );
    scannedById.set(item.id, { ...replaced, ...scannedById.get(item.id) });
    Object.assign(item, edits);
  });

  route('DELETE /items/:id/edits', 'owner', ({ params }) => {
    Object.assign(findItem(state, params.id), scannedById.get(params.id));
    scannedById.delete(params.id);
  });

  function editFolder({ folder: path, ...edits }) {
    Object.assign(folder, { folder: path, edits });
    state.items.forEach(item => Object.assign(item, edits));
    return { itemCount: state.items.length };
  }

  route('PUT /sources/:id/edits', 'owner', ({ body }) => editFolder(body));

  route('PATCH /sources/:id/edits', 'owner', ({ body }) =>
    editFolder(pickBy({ ...folder.edits, ...body }, value => value !== null)),
  );

  route('GET /items/:id/frames', 'owner', () =>
    [600, 1200].map(atSec => ({ atSec, url: `frames/${atSec}` })),
  );

  route('PUT /items/:id/artwork/:role', 'owner', ({ params, body }) => {
    findItem(state, params.id).artworkUrl = `frames/${body.frameAtSec}`;
  });
}
