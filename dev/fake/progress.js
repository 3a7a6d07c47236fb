import { findItem } from './library';

const FINISHED_SHARE = 0.95;

export function progressRoutes({ route, state }) {
  route('PUT /progress', ({ profile, body, now }) => {
    const { id: itemId, durationSec } = findItem(state, body.itemId);
    const stampMs = Math.min(Date.parse(body.updatedAt), now);
    const standing = state.progress.find(
      row => row.profileId === profile.id && row.itemId === itemId,
    );
    if (standing && Date.parse(standing.updatedAt) > stampMs) {
      return standing;
    }
    const row = {
      profileId: profile.id,
      itemId,
      positionSec: body.positionSec,
      finished: body.positionSec >= durationSec * FINISHED_SHARE,
      updatedAt: new Date(stampMs).toISOString(),
    };
    state.progress = [...state.progress.filter(old => old !== standing), row];
    return row;
  });
}
