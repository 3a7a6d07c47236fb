import { StyleSheet, View } from 'react-native';
import { useStore } from '../hooks/useStore';
import { sheetStore, topSheetOf } from '../stores/sheets';
import { SheetHost } from './SheetHost';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

/**
 * Draws sheets and toasts over its children, which are the app. While a sheet
 * is open, it keeps screen readers out of the app.
 */
export function OverlayHosts({ children }) {
  const isSheetOpen = useStore(sheetStore, sheets =>
    Boolean(topSheetOf(sheets)),
  );
  return (
    <TapShield>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <SheetHost />
      <ToastHost />
    </TapShield>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
