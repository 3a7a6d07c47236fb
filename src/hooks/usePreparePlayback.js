import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { aboutKind } from '../../contract/kinds';
import { resumeSecOf } from '../lib/resume';
import { preparePlayback } from '../playback/video/preparePlayback';
import { useServices } from './useServices';

/** Keeps the video behind a screen's Play button ready to start. `item` may be null. */
export function usePreparePlayback(item, { versionId } = {}) {
  const services = useServices();
  const isWanted = useIsFocused() && aboutKind(item?.kind).isVideo;
  const { id, seriesId } = item ?? {};
  const startSec = item && resumeSecOf(services.progress.withUnsent(item));

  useEffect(() => {
    if (isWanted) {
      preparePlayback(services, { id, seriesId }, { startSec, versionId });
    }
  }, [services, isWanted, id, seriesId, startSec, versionId]);
}
