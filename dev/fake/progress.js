import { isFinished } from '../../contract/progressRules';
import { findItem } from './present';
import { refuse } from './refuse';

export function progressRoutes({ route, state }) {
  function report(profileId, { body, now }) {
    const item = findItem(state, body.itemId);
    const stampMs = Math.min(Date.parse(body.updatedAt), now);
    const standing = state.progress.find(
      row => row.profileId === profileId && row.itemId === item.id,
    );
    if (standing && Date.parse(standing.updatedAt) > stampMs) {
      return standing;
    }
    const row = {
      profileId,
      itemId: item.id,
      positionSec: body.positionSec,
      finished: isFinished(body.positionSec, item),
      updatedAt: new Date(stampMs).toISOString(),
    };
    state.progress = [...state.progress.filter(old => old !== standing), row];
    return row;
  }

  route('PUT /progress', request => report(request.profile.id, request));

  route('PUT /profiles/:id/progress', 'device', request => {
    const { device, params } = request;
    if (!device.openedProfileIds?.includes(params.id)) {
      refuse(403, 'Open that profile on this device first.');
    }
    report(params.id, request);
  });
}
