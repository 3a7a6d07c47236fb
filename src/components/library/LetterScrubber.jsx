import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { layout } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { adjustableProps } from '../ui/adjustableProps';
import { Disc } from '../ui/Disc';
import { Txt } from '../ui/Txt';
import { FINGER_REST_MS, useScrubberRoom } from './useScrubberRoom';

const ROOMY_STEP = 20;
const LETTER_HEIGHT = 14;
const BUBBLE_SIZE = 64;

/** The strip of `letters` (`{ letter, offset }`) that a tap or a slide jumps by. */
export function LetterScrubber({ letters, onJump }) {
  const { colors } = useTheme();
  const { platform } = useServices();
  const room = useScrubberRoom();
  const [place, setPlace] = useState(0);
  const [isHeld, setIsHeld] = useState(false);
  const jumpTimer = useRef(null);
  useEffect(() => () => clearTimeout(jumpTimer.current), []);

  const step = Math.min(ROOMY_STEP, room.height / letters.length);
  const top = room.top + (room.height - step * letters.length) / 2;
  const drawEvery = Math.ceil(LETTER_HEIGHT / step);
  const bubbleTop = top + (place + 0.5) * step - BUBBLE_SIZE / 2;

  function moveTo(wanted) {
    const next = clamp(wanted, 0, letters.length - 1);
    if (next !== place || !isHeld) {
      setPlace(next);
      platform.haptics.select();
      clearTimeout(jumpTimer.current);
      jumpTimer.current = setTimeout(
        () => onJump(letters[next].offset),
        FINGER_REST_MS,
      );
    }
  }

  function followFinger({ nativeEvent }) {
    moveTo(Math.floor((nativeEvent.pageY - top) / step));
    setIsHeld(true);
  }

  return (
    <>
      {isHeld && (
        <Disc
          aria-hidden
          size={BUBBLE_SIZE}
          fill={colors.brand}
          style={[styles.bubble, { top: bubbleTop }]}
        >
          <Txt variant="displaySmall" color="onBrand" compact>
            {letters[place]?.letter}
          </Txt>
        </Disc>
      )}
      <View
        {...adjustableProps(by => moveTo(place + by))}
        aria-label="Jump to letter"
        aria-valuetext={letters[place]?.letter}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={followFinger}
        onResponderMove={followFinger}
        onResponderRelease={() => setIsHeld(false)}
        onResponderTerminate={() => setIsHeld(false)}
        style={[styles.strip, { top, right: room.right }]}
      >
        {letters.map(({ letter, offset }, index) => (
          <View key={offset} style={[styles.notch, { height: step }]}>
            <Txt
              variant="badge"
              color="brand"
              allowFontScaling={false}
              style={styles.letter}
            >
              {index % drawEvery === 0 ? letter : ''}
            </Txt>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    width: layout.minTarget,
    alignItems: 'flex-end',
  },
  notch: {
    width: layout.pageEdge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letter: { position: 'absolute', userSelect: 'none' },
  bubble: { position: 'absolute', right: 56, pointerEvents: 'none' },
});
