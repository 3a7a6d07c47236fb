import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick';
import { pageOf, presentItem } from './present';
import { refuse } from './refuse';

const LIST_FIELDS = ['id', 'name', 'updatedAt', 'durationSec', 'covers'];

/** A stored playlist, for `state.playlists`. */
export const makePlaylist = fields => ({
  id: randomUUID(),
  updatedAt: new Date().toISOString(),
  ...fields,
  itemIds: fields.itemIds ?? [],
});

export function playlistRoutes({ route, state }) {
  state.playlists ??= [];

  const itemsOf = ids =>
    ids.flatMap(id => state.items.find(item => item.id === id) ?? []);

  const lookUp = (profile, ids) =>
    itemsOf(ids)
      .filter(item => !item.missing)
      .map(item => presentItem(state, profile, item));

  const ownOf = profile =>
    state.playlists.filter(({ profileId }) => profileId === profile.id);

  const find = ({ profile, params }) =>
    ownOf(profile).find(({ id }) => id === params.id) ??
    refuse(404, 'That playlist no longer exists.');

  function present(profile, playlist) {
    const items = lookUp(profile, playlist.itemIds);
    return {
      ...playlist,
      durationSec: items.reduce((sum, item) => sum + item.durationSec, 0),
      unavailable: itemsOf(playlist.itemIds)
        .filter(item => item.missing)
        .map(({ id, title }) => ({ id, title })),
      liveIds: [
        ...new Set(items.filter(item => item.isLive).map(item => item.id)),
      ],
      covers: items.slice(0, 4),
      firstItems: items.slice(0, 100),
    };
  }

  route('GET /playlists', ({ profile, query }) =>
    pageOf(
      ownOf(profile).map(playlist => ({
        ...pick(present(profile, playlist), LIST_FIELDS),
        itemCount: playlist.itemIds.length,
        hasItem: query.itemId && playlist.itemIds.includes(query.itemId),
      })),
      query,
    ),
  );

  route('POST /playlists', ({ profile, body }) => {
    state.playlists.unshift(makePlaylist({ ...body, profileId: profile.id }));
    return present(profile, state.playlists[0]);
  });

  route('GET /playlists/:id', request =>
    present(request.profile, find(request)),
  );

  route('PUT /playlists/:id', request => {
    const stored = find(request);
    const { updatedAt = stored.updatedAt, ...fields } = request.body;
    if (updatedAt !== stored.updatedAt) {
      refuse(409, 'This playlist was changed on another device.');
    }
    const stampMs = Math.max(request.now, Date.parse(updatedAt) + 1);
    Object.assign(stored, fields, {
      updatedAt: new Date(stampMs).toISOString(),
    });
    return present(request.profile, stored);
  });

  route('DELETE /playlists/:id', request => {
    const deleted = find(request);
    state.playlists = state.playlists.filter(other => other !== deleted);
  });

  route('POST /items/lookup', ({ profile, body }) =>
    lookUp(profile, body.itemIds),
  );

  route('GET /playlist-files', ({ query }) => pageOf([], query));
}
