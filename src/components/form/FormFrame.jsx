import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { layout, space } from '../../theme/tokens';
import { HasDock } from '../ui/HasDock';
import { AboveKeyboard } from './AboveKeyboard';

/**
 * A full-screen form that scrolls inside the safe area and above the keyboard,
 * between a fixed `header` and a pinned `footer`. Short content can be `centered`.
 */
export function FormFrame({
  header,
  footer,
  centered = false,
  style,
  contentStyle,
  children,
  ...scrollProps
}) {
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const start = { paddingTop: header ? 0 : space.lg };
  const clearance = useContext(HasDock) ? layout.dockClearance : space.lg;
  const end = {
    paddingBottom: useIsKeyboardOpen() ? space.lg : insets.bottom + clearance,
  };

  return (
    <AboveKeyboard style={[styles.frame, sides, style]}>
      {header ?? <View style={{ height: insets.top }} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          start,
          !footer && end,
          centered && styles.centered,
          contentStyle,
        ]}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, end]}>{footer}</View>}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.lg,
  },
  centered: { justifyContent: 'center' },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    gap: space.sm,
    paddingHorizontal: layout.pageEdge,
    paddingTop: space.md,
  },
});
