import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick';
import { NO_PROGRESS, progressAfter } from '../../contract/progressAfter';
import { dateOfAct, isFinished } from '../../contract/progressRules';
import { findItem, findProgress, playablesOf } from './present';
import { refuse } from './refuse';

export function progressRoutes({ route, state }) {
  function apply(profileId, sent, now) {
    for (const item of playablesOf(state, findItem(state, sent.itemId))) {
      const act = {
        type: 'played',
        markId: randomUUID(),
        ...sent,
        finished: isFinished(sent.positionSec, item),
        updatedAt: dateOfAct(sent, now).toISOString(),
      };
      const row = findProgress(state, profileId, item.id);
      const before = row ? { ...NO_PROGRESS, ...row } : null;
      const after = progressAfter(before, act, now);
      state.progress = state.progress
        .filter(other => other !== row)
        .concat(after ? { ...after, profileId, itemId: item.id } : []);
    }
  }

  route('PUT /progress', ({ profile, body, now }) => {
    apply(profile.id, body, now);
    const row = findProgress(state, profile.id, body.itemId);
    return {
      ...pick(row, 'profileId', 'itemId', 'positionSec', 'finished'),
      updatedAt: row.updatedAt,
      isWatched: row.watchedAt !== null,
    };
  });

  route('PUT /profiles/:id/progress', 'device', request => {
    const { device, params, body, now } = request;
    if (!device.openedProfileIds?.includes(params.id)) {
      refuse(403, 'Open that profile on this device first.');
    }
    apply(params.id, body, now);
  });

  const marking =
    type =>
    ({ profile, params: { id, ...named }, query, now }) =>
      apply(profile.id, { ...query, ...named, itemId: id, type }, now);

  route('PUT /watched/:id', marking('watched'));
  route('DELETE /watched/:id', marking('unwatched'));
  route('DELETE /progress/:id', marking('dismissed'));
  route('DELETE /progress/:id/marks/:markId', marking('undone'));
}
