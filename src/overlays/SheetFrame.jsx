import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../components/form/AboveKeyboard';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useTheme } from '../theme/ThemeProvider';
import { BLACK, scrimOpacity, withOpacity } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { SheetSlot } from './SheetSlot';
import { useSheetDismissal } from './useSheetDismissal';
import { useSheetMotion } from './useSheetMotion';

const MAX_HEIGHT_SHARE = 0.72;
const PANEL_WIDTH = 360;
const TITLE_AREA = { top: 0, height: 64 };

/** The scrim and the sliding card round a sheet: at the bottom, or at the right in landscape. */
export function SheetFrame({ isClosing, isOnTop, children }) {
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [cardHeight, setCardHeight] = useState(screen.height);
  const [isDirty, setIsDirty] = useState(false);
  const [isScrollable, setIsScrollable] = useState(false);
  const slot = useMemo(() => ({ setIsDirty, setIsScrollable }), []);

  const isSidePanel = screen.width > screen.height;
  const panelWidth = PANEL_WIDTH + insets.right;
  const dismiss = useSheetDismissal({ isOnTop, isDirty });
  const { drag, scrimStyle, slideStyle } = useSheetMotion({
    isClosing,
    isSidePanel,
    distance: isSidePanel ? panelWidth : cardHeight,
    onDismiss: dismiss,
  });
  // Where the content scrolls the same way, only the top of the card drags.
  drag.hitSlop(isScrollable && !isSidePanel ? TITLE_AREA : 0);

  const placement = isSidePanel
    ? [
        styles.panel,
        {
          width: panelWidth,
          paddingTop: insets.top + space.lg,
          paddingRight: insets.right,
        },
      ]
    : [
        styles.card,
        { maxHeight: screen.height * MAX_HEIGHT_SHARE, marginTop: insets.top },
      ];
  const surface = {
    backgroundColor: colors.raised,
    paddingBottom: isKeyboardOpen ? 0 : insets.bottom,
  };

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
      <AboveKeyboard style={styles.stage}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
        <GestureDetector gesture={drag} touchAction="pan-y">
          <Animated.View
            role="dialog"
            onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
            style={[placement, surface, slideStyle]}
          >
            {!isSidePanel && (
              <View
                style={[styles.handle, { backgroundColor: colors.fieldEdge }]}
              />
            )}
            <SheetSlot value={slot}>{children}</SheetSlot>
          </Animated.View>
        </GestureDetector>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  scrim: { backgroundColor: withOpacity(BLACK, scrimOpacity.sheet) },
  stage: { flex: 1, justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    borderTopLeftRadius: radius.sheet,
    borderBottomLeftRadius: radius.sheet,
  },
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
