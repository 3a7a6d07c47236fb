import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { useSettled } from '../../hooks/useSettled';
import { useStore } from '../../hooks/useStore';
import { currentItemOf } from '../../playback/audio/queue';
import { showToast } from '../../stores/toasts';
import { NowPlaying } from './NowPlaying';
import { closeNowPlaying, nowPlayingStore } from './nowPlayingStore';
import { SLIDE_OUT } from './useLayerMotion';

/**
 * Draws Now playing over its children, and shows the player's notices. It
 * closes whenever `screenKey` changes, as after "Go to album".
 */
export function NowPlayingHost({ screenKey, children }) {
  const { music } = useServices();
  const item = useMusic(currentItemOf);
  const hasItem = Boolean(item);
  const isOpen = useStore(nowPlayingStore) && hasItem;
  const wasJustOpen = useSettled(isOpen, SLIDE_OUT.duration);
  const isDrawn = isOpen || (wasJustOpen && hasItem);

  useEffect(() => closeNowPlaying, [screenKey, hasItem]);
  useEffect(() => music.onNotice(message => showToast({ message })), [music]);

  return (
    <View style={styles.frame}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.frame}>
        {children}
      </View>
      {isDrawn && <NowPlaying item={item} isOpen={isOpen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
