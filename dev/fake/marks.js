import { findItem } from './present';

export function markRoutes({ route, state }) {
  const marking =
    change =>
    ({ profile, params }) => {
      const key = `${profile.id}/${findItem(state, params.id).id}`;
      state.marks[key] = { ...state.marks[key], ...change };
    };

  route('PUT /favorites/:id', marking({ isFavorite: true }));
  route('DELETE /favorites/:id', marking({ isFavorite: false }));
  route('PUT /watched/:id', marking({ isWatched: true }));
  route('DELETE /watched/:id', marking({ isWatched: false }));

  route('DELETE /progress/:id', ({ profile, params }) => {
    state.progress = state.progress.filter(
      row => row.profileId !== profile.id || row.itemId !== params.id,
    );
  });
}
