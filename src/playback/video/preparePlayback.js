import { resumeSecOf } from '../../lib/resume';
import { isOnPhone } from './downloadedProgramme';
import { serverSource } from './serverSource';
import { firstQualities, streamRequest } from './streamRequest';
import { recallTracks } from './trackMemory';

/**
 * Has the server make the first seconds of a video ready, just as Play will ask
 * for them. It never rejects. `qualities` are those of a player that is open.
 */
export async function preparePlayback(
  services,
  item,
  {
    startSec = resumeSecOf(services.progress.withUnsent(item)),
    versionId,
    qualities = firstQualities(services),
  } = {},
) {
  const state = {
    ...qualities,
    trackChoices: recallTracks(services.profileValues, item),
    isCasting: services.platform.cast.current().connection === 'connected',
  };
  if (isOnPhone(services, item.id, versionId) && !state.isCasting) {
    return;
  }
  const request = await streamRequest(services, state, startSec);
  await serverSource(services, item.id, versionId).prepare(request);
}
