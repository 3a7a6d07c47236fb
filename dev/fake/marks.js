import { findItem } from './present';

export function markRoutes({ route, state }) {
  state.favoritedAt ??= {};

  const marking =
    isFavorite =>
    ({ profile, params, body, now }) => {
      const key = `${profile.id}/${findItem(state, params.id).id}`;
      state.marks[key] = { isFavorite };
      state.favoritedAt[key] = body?.createdAt ?? new Date(now).toISOString();
    };

  route('PUT /favorites/:id', marking(true));
  route('DELETE /favorites/:id', marking(false));
}
