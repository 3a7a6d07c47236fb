import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { fetchLyrics } from '../../api/music';
import { useMusicPlayhead } from '../../hooks/useMusic';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { useTextScale } from '../../hooks/useTextScale';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { fonts, textStyles } from '../../theme/type';
import { Disc } from '../ui/Disc';
import { EmptyState } from '../ui/EmptyState';
import { Gradient } from '../ui/Gradient';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { sungFromSec } from './lyrics';

// Someone who scrolls away to read is left in peace for this long.
const READING_MS = 4000;
const SUNG_LINE_SHARE = 0.35;
const MARKER_SIZE = 6;

/** A dot beside the first row of the sung line, so that colour is not its only sign. */
function Marker() {
  const { colors } = useTheme();
  const rowHeight = textStyles.headingMedium.lineHeight * useTextScale('title');
  const top = space.sm + (rowHeight - MARKER_SIZE) / 2;
  return (
    <Disc
      size={MARKER_SIZE}
      fill={colors.brand}
      style={[styles.marker, { top }]}
    />
  );
}

function TimedLine({ line, isSung, onSung }) {
  const { music } = useServices();
  const [top, setTop] = useState(null);

  useEffect(() => {
    if (isSung && top !== null) {
      onSung(top);
    }
  }, [isSung, onSung, top]);

  return (
    <Press
      feedback="row"
      label={line.text || 'Instrumental'}
      aria-selected={isSung}
      onPress={() => music.seek(line.startSec)}
      onLayout={event => setTop(event.nativeEvent.layout.y)}
      style={styles.timedLine}
    >
      {isSung && <Marker />}
      <Txt variant="headingMedium" color={isSung ? 'brand' : 'textHint'}>
        {line.text || '· · ·'}
      </Txt>
    </Press>
  );
}

function TimedLines({ lines, onSung }) {
  const sungSec = useMusicPlayhead(now => sungFromSec(lines, now.positionSec));
  return lines.map((line, index) => (
    <TimedLine
      key={index}
      line={line}
      isSung={line.startSec === sungSec}
      onSung={onSung}
    />
  ));
}

/** Scrolls to keep the sung line in view. */
function useFollowing() {
  const ref = useRef(null);
  const touchedAtMs = useRef(0);
  const animated = !useReducedMotion();
  const [height, setHeight] = useState(0);
  const [sungTop, setSungTop] = useState(0);

  useEffect(() => {
    if (Date.now() - touchedAtMs.current > READING_MS) {
      const y = Math.max(0, sungTop - height * SUNG_LINE_SHARE);
      ref.current.scrollTo({ y, animated });
    }
  }, [animated, height, sungTop]);

  const scrollProps = {
    ref,
    onLayout: event => setHeight(event.nativeEvent.layout.height),
    onScrollBeginDrag() {
      touchedAtMs.current = Date.now();
    },
  };
  return { scrollProps, setSungTop };
}

/** A track's words. Timed lines follow the song, and a tap on one goes there. */
export function Lyrics({ item, surface = 'ground' }) {
  const color = useTheme().colors[surface];
  const { scrollProps, setSungTop } = useFollowing();
  const view = useServerView(`lyrics:${item.id}`, (client, signal) =>
    fetchLyrics(client, item.id, { signal }),
  );

  return (
    <>
      <ScrollView
        {...scrollProps}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        style={[StyleSheet.absoluteFill, styles.frame]}
        contentContainerStyle={styles.lines}
      >
        <ViewStates
          view={view}
          padded
          isEmpty={({ lines }) => lines.length === 0}
          empty={
            <EmptyState
              title="No lyrics for this track"
              hint="Add them to its tags, or put an .lrc file of the same name beside it."
            />
          }
        >
          {({ isTimed, lines }) =>
            isTimed ? (
              <TimedLines lines={lines} onSung={setSungTop} />
            ) : (
              <Txt variant="headingMedium" style={styles.plain}>
                {lines.map(line => line.text).join('\n')}
              </Txt>
            )
          }
        </ViewStates>
      </ScrollView>
      <Gradient
        stops={[{ color, opacity: 0 }, { color }]}
        style={styles.fade}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { marginVertical: space.md },
  lines: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingBottom: space.huge,
    paddingHorizontal: layout.pageEdge + space.xs,
  },
  timedLine: { paddingVertical: space.sm },
  marker: { position: 'absolute', left: -14 },
  plain: { fontFamily: fonts.regular, lineHeight: 34 },
  fade: { top: 'auto', bottom: space.sm, height: space.huge },
});
