import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { formatClock } from '../../utils/formatDuration';
import { Txt } from '../ui/Txt';
import { chapterAt } from './chapters';
import { previewPictureAt } from './previewPicture';

const BUBBLE_WIDTH = 168;
const MAX_PICTURE_HEIGHT = 126;

/** Preview pictures come many to a sheet. This shows only the one for a position. */
function PreviewPicture({ source, stream, positionSec }) {
  const { previews } = stream;
  const { sheetUrl, column, row } = previewPictureAt(stream, positionSec);
  const scale = Math.min(
    BUBBLE_WIDTH / previews.width,
    MAX_PICTURE_HEIGHT / previews.height,
  );
  const width = Math.round(previews.width * scale);
  const height = Math.round(previews.height * scale);
  const sheet = {
    width: width * previews.columns,
    height: height * previews.rows,
    left: -column * width,
    top: -row * height,
  };
  return (
    <View style={[styles.window, { width, height }]}>
      <Image
        source={{ uri: source.addressOf(sheetUrl) }}
        resizeMode="stretch"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={[styles.sheet, sheet]}
      />
    </View>
  );
}

/** The picture, time and chapter under a finger, above a bar `barWidth` wide. */
export function ScrubBubble({ source, stream, positionSec, barWidth }) {
  const { colors } = useTheme();
  const chapter = chapterAt(stream.chapters, positionSec);
  const fingerX = (positionSec / stream.durationSec) * barWidth;
  const left = clamp(
    fingerX - BUBBLE_WIDTH / 2,
    -space.huge,
    barWidth - BUBBLE_WIDTH + space.huge,
  );

  return (
    <View aria-hidden style={[styles.place, { left }]}>
      <View
        style={[
          styles.bubble,
          { backgroundColor: colors.raised, borderColor: colors.textMuted },
        ]}
      >
        {stream.previews && (
          <PreviewPicture
            source={source}
            stream={stream}
            positionSec={positionSec}
          />
        )}
        <View style={styles.words}>
          <Txt variant="itemName" align="center" compact>
            {formatClock(positionSec)}
          </Txt>
          {Boolean(chapter?.title) && (
            <Txt
              variant="caption"
              color="textMuted"
              align="center"
              numberOfLines={1}
              compact
            >
              {chapter.title}
            </Txt>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: '100%',
    width: BUBBLE_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  window: { alignSelf: 'center', overflow: 'hidden' },
  sheet: { position: 'absolute' },
  words: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
