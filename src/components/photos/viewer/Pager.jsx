import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Dots } from '../../ui/Dots';
import { Photo } from './Photo';
import { fitInside, UNZOOMED } from './photoZoom';
import { usePagerMotion } from './usePagerMotion';
import { viewerGestures } from './viewerGestures';

const PAGE_GAP = 20;

function Page({ number, isOpen, frame, motion, children }) {
  const { position, zoom, drop } = motion;
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = isOpen ? zoom.value : UNZOOMED;
    const aside = (number - position.value) * (frame.width + PAGE_GAP);
    const dropped = drop.value / frame.height;
    return {
      opacity: 1 - dropped,
      transform: [
        { translateX: aside + x },
        { translateY: drop.value + y },
        { scale: scale * (1 - dropped / 2) },
      ],
    };
  }, [drop, frame, isOpen, number, position, zoom]);

  return (
    <Animated.View
      aria-hidden={!isOpen}
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, styles.page, placed]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * The photo at `index` of `photos`, between its neighbours, which load ahead.
 * `loading` is from `usePictureLoading`.
 */
export function Pager({ photos, index, loading, onPage, onTap, onClose }) {
  const { total, itemAt } = photos;
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState(null);
  const { width, height } = measured ?? screen;
  const frame = useMemo(() => ({ width, height }), [height, width]);
  const { motion, isZoomed } = usePagerMotion(index, frame);
  const open = itemAt(index);

  const gesture = useMemo(
    () =>
      viewerGestures(motion, {
        sizes: { frame, picture: fitInside(open ?? {}, frame) },
        canZoom: open?.kind === 'photo',
        total,
        onPage,
        onTap,
        onClose,
      }),
    [frame, motion, onClose, onPage, onTap, open, total],
  );

  function renderPage(number) {
    const item = itemAt(number);
    const isOpen = number === index;
    return (
      <Page
        key={number}
        number={number}
        isOpen={isOpen}
        frame={frame}
        motion={motion}
      >
        {item ? (
          <Photo
            key={loading.attempt}
            item={item}
            size={fitInside(item, frame)}
            isZoomed={isOpen && isZoomed}
            onOutcome={loading.note}
          />
        ) : (
          !photos.error && <Dots />
        )}
      </Page>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setMeasured(event.nativeEvent.layout)}
        style={styles.pager}
      >
        {[index - 1, index, index + 1]
          .filter(number => number >= 0 && number < total)
          .map(renderPage)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center' },
});
