import {
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import { MiniPlayer } from '../components/music/MiniPlayer';
import { NowPlayingHost } from '../components/music/NowPlayingHost';
import { Dock } from '../components/nav/Dock';
import { requestScrollToTop } from '../components/nav/scrollToTop';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useMusic } from '../hooks/useMusic';
import { useSession } from '../hooks/useSession';
import { OfflineBanner } from '../overlays/OfflineBanner';
import { currentItemOf } from '../playback/audio/queue';
import { screenKindOf } from './screenKinds';
import { tabs } from './tabs';

/** Floats the dock, now playing and the offline banner over the stack, so that they stay as screens come and go. */
export function StackChrome({ state, navigation, children }) {
  const isOffline = useSession().link === 'offline';
  const isKeyboardOpen = useIsKeyboardOpen();
  const audioItem = useMusic(currentItemOf);
  const route = state.routes[state.index];
  const { hasDock, hasBanner } = screenKindOf(route);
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
    <NowPlayingHost screenKey={route.key}>
      {children}
      {hasBanner && isOffline && <OfflineBanner />}
      {hasDock && !isKeyboardOpen && (
        <Dock
          tabs={tabs}
          activeName={activeTab}
          onPressTab={showTab}
          leading={audioItem && <MiniPlayer item={audioItem} />}
        />
      )}
    </NowPlayingHost>
  );
}
