import { useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '../../hooks/useStore';
import { OverMedia } from '../../theme/ThemeProvider';
import { BLACK, withOpacity } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { TouchWatcher } from '../ui/TouchWatcher';
import { EdgeBar } from './EdgeBar';
import { Fade } from './Fade';
import { Problem } from './Problem';
import { Subtitles } from './Subtitles';
import { TouchablePicture } from './TouchablePicture';
import { useControlsVisibility } from './useControlsVisibility';
import { usePlayerWindow } from './usePlayerWindow';
import { WaitNotice } from './WaitNotice';

const NO_CLEARANCE = { top: 0, bottom: 0 };
const CENTER_HEIGHT = 80;

/**
 * Centres its children on the screen. If the bottom controls reach the middle,
 * it puts them just above those.
 */
function Center({ bottomHeight, children }) {
  const roomBelow = (useWindowDimensions().height - CENTER_HEIGHT) / 2;
  const bottom = Math.max(0, bottomHeight - roomBelow);
  return (
    <View testID="center" style={[styles.center, { bottom }]}>
      {children}
    </View>
  );
}

/**
 * What every video screen shares: the picture, its gestures, subtitles, waits
 * and failures. The screen brings controls for the `top`, `center` and `bottom`,
 * which fade, and for the lower right `corner`, which stay. Without `canSeek`,
 * no gesture moves the playhead. An `interruption` takes the controls' place.
 */
export function PlayerFrame({
  player,
  onClose,
  canSeek = false,
  top,
  center,
  bottom,
  corner,
  interruption,
}) {
  const insets = useSafeAreaInsets();
  const controls = useControlsVisibility(player);
  const hasFailed = useStore(player.state, ({ phase }) => phase === 'failed');
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const [cornerHeight, setCornerHeight] = useState(0);
  usePlayerWindow(player);

  const clearance = controls.isShown
    ? { top: topHeight, bottom: bottomHeight }
    : NO_CLEARANCE;
  const cornerPlace = {
    right: Math.max(insets.left, insets.right) + space.xl,
    bottom: Math.max(clearance.bottom, insets.bottom + space.xl),
  };
  const cover = hasFailed ? (
    <Problem player={player} onClose={onClose} />
  ) : (
    interruption
  );

  return (
    <OverMedia>
      <StatusBar hidden />
      <TouchWatcher onTouch={controls.noteTouch}>
        <View style={styles.frame} onAccessibilityEscape={onClose}>
          <TouchablePicture
            player={player}
            canSeek={canSeek}
            onTap={controls.toggle}
            onClose={onClose}
          />
          {cover || (
            <>
              <Fade isShown={controls.isShown}>
                <View style={[StyleSheet.absoluteFill, styles.dimming]} />
                <EdgeBar side="top" height={topHeight} onHeight={setTopHeight}>
                  {top}
                </EdgeBar>
                <EdgeBar
                  side="bottom"
                  height={bottomHeight}
                  onHeight={setBottomHeight}
                >
                  {bottom}
                </EdgeBar>
                {!controls.isScrubbing && (
                  <Center bottomHeight={bottomHeight + cornerHeight}>
                    {center}
                  </Center>
                )}
              </Fade>
              {!controls.isScrubbing && (
                <>
                  <Subtitles player={player} clearance={clearance} />
                  <WaitNotice player={player} isRaised={controls.isShown} />
                  <View
                    onLayout={event =>
                      setCornerHeight(event.nativeEvent.layout.height)
                    }
                    style={[styles.corner, cornerPlace]}
                  >
                    {corner}
                  </View>
                </>
              )}
            </>
          )}
        </View>
      </TouchWatcher>
    </OverMedia>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: BLACK, overflow: 'hidden' },
  dimming: { backgroundColor: withOpacity(BLACK, 0.3), pointerEvents: 'none' },
  center: { margin: 'auto' },
  corner: { position: 'absolute', alignItems: 'flex-end', gap: space.sm },
});
