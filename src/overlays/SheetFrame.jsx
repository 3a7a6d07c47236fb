import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../components/form/AboveKeyboard';
import { SheetFrameContext } from '../components/ui/SheetFrameContext';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useIsTablet } from '../hooks/useIsTablet';
import { useTheme } from '../theme/ThemeProvider';
import { BLACK, scrimOpacity, withOpacity } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { placeSheet } from './placeSheet';
import { useSheetDismissal } from './useSheetDismissal';
import { useSheetMotion } from './useSheetMotion';

const TITLE_AREA = { top: 0, height: 64 };

/** The scrim and the sliding card round a sheet. */
export function SheetFrame({ isClosing, isOnTop, overMedia, tall, children }) {
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [cardHeight, setCardHeight] = useState(screen.height);
  const [isDirty, setIsDirty] = useState(false);
  const [isScrollable, setIsScrollable] = useState(false);
  const frame = useMemo(() => ({ setIsDirty, setIsScrollable }), []);

  const { isSidePanel, distance, stageStyle, cardStyle } = placeSheet({
    screen,
    insets: isKeyboardOpen ? { ...insets, bottom: 0 } : insets,
    cardHeight,
    tall,
    isTablet,
    overMedia,
  });
  const dismiss = useSheetDismissal({ isOnTop, isDirty });
  const { drag, scrimStyle, slideStyle } = useSheetMotion({
    isClosing,
    isSidePanel,
    distance,
    onDismiss: dismiss,
  });
  // If the content scrolls, only a drag on the top of the card moves the sheet.
  drag.hitSlop(isScrollable && !isSidePanel ? TITLE_AREA : 0);

  return (
    <View
      aria-modal={isOnTop}
      aria-hidden={!isOnTop}
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, !isOnTop && styles.untouchable]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      />
      <AboveKeyboard style={stageStyle}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
        <GestureDetector gesture={drag}>
          <Animated.View
            role="dialog"
            onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
            style={[cardStyle, { backgroundColor: colors.raised }, slideStyle]}
          >
            {!isSidePanel && (
              <View
                style={[styles.handle, { backgroundColor: colors.fieldEdge }]}
              />
            )}
            <SheetFrameContext value={frame}>{children}</SheetFrameContext>
          </Animated.View>
        </GestureDetector>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  scrim: { backgroundColor: withOpacity(BLACK, scrimOpacity.sheet) },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    marginBottom: space.md,
    borderRadius: radius.pill,
    opacity: 0.5,
  },
});
