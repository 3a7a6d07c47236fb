import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { aboutKind } from '../../contract/kinds';
import { resumeSecOf } from '../lib/resume';
import { useServices } from './useServices';

/** Keeps the video behind a screen's Play button ready to start. `item` may be null. */
export function usePreparePlayback(item, { versionId } = {}) {
  const { progress, preparePlayback } = useServices();
  const isWanted = useIsFocused() && aboutKind(item?.kind).isVideo;
  const { id, seriesId } = item ?? {};
  const startSec = item && resumeSecOf(progress.withUnsent(item));

  useEffect(() => {
    if (isWanted) {
      preparePlayback({ id, seriesId }, { startSec, versionId });
    }
  }, [preparePlayback, isWanted, id, seriesId, startSec, versionId]);
}
