import {
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Dock } from '../components/nav/Dock';
import { requestScrollToTop } from '../components/nav/scrollToTop';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useSession } from '../hooks/useSession';
import { OfflineBanner } from '../overlays/OfflineBanner';
import { screenKindOf } from './screenKinds';
import { tabs } from './tabs';

/** Floats the dock and the offline banner over the stack, so that they stay as screens come and go. */
export function StackChrome({ state, navigation, children }) {
  const isOffline = useSession().link === 'offline';
  const isKeyboardOpen = useIsKeyboardOpen();
  const { hasDock, hasBanner } = screenKindOf(state.routes[state.index]);
  const activeTab =
    getFocusedRouteNameFromRoute(state.routes[0]) ?? tabs[0].name;

  function showTab(name) {
    if (name === activeTab && state.index === 0) {
      requestScrollToTop(name);
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
    }
  }

  return (
    <View style={styles.fill}>
      {children}
      {hasBanner && isOffline && <OfflineBanner />}
      {hasDock && !isKeyboardOpen && (
        <Dock tabs={tabs} activeName={activeTab} onPressTab={showTab} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
