import { randomUUID } from 'node:crypto';
import { findItem, pageOf, presentItem } from './present';

/** `state.history` holds `{ id, profileId, itemId, playedAt }`. */
export function historyRoutes({ route, state }) {
  state.history ??= [];

  function remove(profile, isUnwanted) {
    state.history = state.history.filter(
      entry => entry.profileId !== profile.id || !isUnwanted(entry),
    );
  }

  route('GET /history', ({ profile, query }) => {
    const entries = state.history
      .filter(({ profileId }) => profileId === profile.id)
      .sort((a, b) => b.playedAt.localeCompare(a.playedAt))
      .map(({ id, playedAt, itemId }) => ({
        id,
        playedAt,
        item: presentItem(state, profile, findItem(state, itemId)),
      }));
    return pageOf(entries, query);
  });

  route('POST /history', ({ profile, body }) => {
    state.history.push({ id: randomUUID(), profileId: profile.id, ...body });
  });

  route('DELETE /history/:id', ({ profile, params }) =>
    remove(profile, ({ id }) => id === params.id),
  );

  route('DELETE /history', ({ profile }) => remove(profile, () => true));
}
