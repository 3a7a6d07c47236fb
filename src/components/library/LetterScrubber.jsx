import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { layout } from '../../theme/tokens';
import { useContentInsets } from '../nav/useContentInsets';
import { adjustableProps } from '../ui/adjustableProps';
import { Disc } from '../ui/Disc';
import { Txt } from '../ui/Txt';

const TOOLS_HEIGHT = 104;
const ROOMY_STEP = 20;
const LETTER_HEIGHT = 14;
const BUBBLE_SIZE = 64;
// A jump redraws the whole list, so letters that a finger only passes get none.
const FINGER_REST_MS = 90;

/** The strip of `letters` (`{ letter, offset }`) that a tap or a slide jumps by. */
export function LetterScrubber({ letters, onJump }) {
  const { colors } = useTheme();
  const { platform } = useServices();
  const insets = useContentInsets();
  const [place, setPlace] = useState(0);
  const [isHeld, setIsHeld] = useState(false);
  const jumpTimer = useRef(null);
  useEffect(() => () => clearTimeout(jumpTimer.current), []);

  const ceiling = insets.top + TOOLS_HEIGHT;
  const room = useWindowDimensions().height - ceiling - insets.bottom;
  const step = Math.min(ROOMY_STEP, room / letters.length);
  const top = ceiling + (room - step * letters.length) / 2;
  const drawEvery = Math.ceil(LETTER_HEIGHT / step);
  const bubbleTop = top + (place + 0.5) * step - BUBBLE_SIZE / 2;

  function moveTo(wanted) {
    const next = Math.min(Math.max(wanted, 0), letters.length - 1);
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
        style={[styles.strip, { top, right: insets.right }]}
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
