import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from '../../hooks/useStore';
import { isSoundOnly } from '../../playback/video/playerState';
import { closeAllSheets } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';

/** Null while the video's shape is unknown, so that the phone turns only once. */
function orientationOf({ stream, isCasting }) {
  if (isCasting) {
    return 'default';
  }
  if (!stream || isSoundOnly({ stream })) {
    return null;
  }
  return stream.height > stream.width ? 'portrait_up' : 'landscape';
}

/** Turns the screen to suit the video, shows the player's notices and closes its sheets. */
export function usePlayerWindow({ state }) {
  const navigation = useNavigation();
  const orientation = useStore(state, orientationOf);

  useLayoutEffect(() => {
    if (orientation) {
      navigation.setOptions({ orientation });
    }
  }, [navigation, orientation]);

  useEffect(() => state.watch(({ notice }) => notice, showToast), [state]);
  // A sheet lists one programme's tracks or qualities, so it closes when that
  // programme ends.
  useEffect(
    () =>
      state.watch(
        ({ item }) => item,
        item => item || closeAllSheets(),
      ),
    [state],
  );
  useEffect(() => closeAllSheets, []);
}
