import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../../theme/ThemeProvider';
import { layout } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { adjustableProps } from '../ui/adjustableProps';
import { Disc } from '../ui/Disc';
import { Txt } from '../ui/Txt';
import { useHeldNotch } from './useHeldNotch';
import { useScrubberRoom } from './useScrubberRoom';

const ROOMY_STEP = 20;
const LETTER_HEIGHT = 14;
const BUBBLE_SIZE = 64;

/** The strip of `letters` (`{ letter, offset }`) that a tap or a slide jumps by. */
export function LetterScrubber({ letters, onJump }) {
  const { colors } = useTheme();
  const room = useScrubberRoom();
  const [lastNotch, setLastNotch] = useState(0);
  const { heldNotch, hold, release } = useHeldNotch(jumpTo);
  const notch = heldNotch ?? lastNotch;

  const count = letters.length;
  const step = Math.min(ROOMY_STEP, room.height / count);
  const top = room.top + (room.height - step * count) / 2;
  const drawEvery = Math.ceil(LETTER_HEIGHT / step);
  const bubbleTop = top + (notch + 0.5) * step - BUBBLE_SIZE / 2;

  function jumpTo(wanted) {
    const reached = clamp(wanted, 0, count - 1);
    setLastNotch(reached);
    onJump(letters[reached].offset);
  }

  const gesture = useMemo(() => {
    const follow = ({ y }) => hold(clamp(Math.floor(y / step), 0, count - 1));
    return Gesture.Pan()
      .withTestId('letters')
      .runOnJS(true)
      .minDistance(0)
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(release);
  }, [count, hold, release, step]);

  return (
    <>
      {heldNotch !== null && (
        <Disc
          aria-hidden
          size={BUBBLE_SIZE}
          fill={colors.brand}
          style={[styles.bubble, { top: bubbleTop }]}
        >
          <Txt variant="displaySmall" color="onBrand" compact>
            {letters[notch]?.letter}
          </Txt>
        </Disc>
      )}
      <GestureDetector gesture={gesture}>
        <View
          {...adjustableProps(by => jumpTo(notch + by))}
          collapsable={false}
          aria-label="Jump to letter"
          aria-valuetext={letters[notch]?.letter}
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
      </GestureDetector>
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
