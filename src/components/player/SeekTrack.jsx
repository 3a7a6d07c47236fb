import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { BLACK, withOpacity } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { Disc } from '../ui/Disc';

const percentOf = (atSec, durationSec) =>
  `${durationSec > 0 ? clamp((atSec / durationSec) * 100, 0, 100) : 0}%`;

const ChapterBreaks = memo(({ chapters, durationSec }) =>
  chapters
    .filter(({ startSec }) => startSec > 0)
    .map(({ startSec }, index) => (
      <View
        key={index}
        style={[
          styles.stretch,
          styles.chapterBreak,
          { left: percentOf(startSec, durationSec) },
        ]}
      />
    )),
);

/** The seek bar's line: what is played, what is loaded, the chapters and the thumb. */
export function SeekTrack({
  positionSec,
  bufferedSec,
  durationSec,
  chapters,
  isHeld,
}) {
  const { colors } = useTheme();
  const thumbSize = isHeld ? 20 : 14;
  const played = percentOf(positionSec, durationSec);
  const loaded = {
    width: percentOf(bufferedSec, durationSec),
    backgroundColor: withOpacity(colors.textMain, 0.4),
  };

  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.line,
          { backgroundColor: withOpacity(colors.textMain, 0.28) },
        ]}
      >
        <View style={[styles.stretch, loaded]} />
        <View
          style={[
            styles.stretch,
            { width: played, backgroundColor: colors.brand },
          ]}
        />
        {chapters && (
          <ChapterBreaks chapters={chapters} durationSec={durationSec} />
        )}
      </View>
      <Disc
        size={thumbSize}
        fill={colors.brand}
        style={[styles.thumb, { left: played, marginLeft: -thumbSize / 2 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  line: { height: 4, borderRadius: radius.pill, overflow: 'hidden' },
  stretch: { position: 'absolute', top: 0, bottom: 0 },
  chapterBreak: { width: 3, backgroundColor: BLACK },
  thumb: { position: 'absolute' },
});
