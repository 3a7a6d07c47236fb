import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../hooks/useStore';
import { resumeTaps, tapPauseStore } from '../stores/tapPause';

// Android counts two taps within 300 ms as a double tap.
const PAUSE_MS = 400;

// A busy phone can deliver a touch that began before the shield was drawn, so
// the wrapper catches those.
const takesTouch = () => tapPauseStore.get() > 0;

/** Keeps touches from its children for a moment after `pauseTaps`. */
export function TapShield({ children }) {
  const pauseCount = useStore(tapPauseStore);

  useEffect(() => {
    if (pauseCount === 0) {
      return undefined;
    }
    const timer = setTimeout(resumeTaps, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pauseCount]);

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={takesTouch}>
      {children}
      {pauseCount > 0 && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
