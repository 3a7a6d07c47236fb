import {
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import { CastDisc } from '../components/cast/CastDisc';
import { useCast } from '../components/cast/useCast';
import { MiniPlayer } from '../components/music/MiniPlayer';
import { NowPlayingHost } from '../components/music/NowPlayingHost';
import { Dock } from '../components/nav/Dock';
import { requestScrollToTop } from '../components/nav/scrollToTop';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useMusic } from '../hooks/useMusic';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useStore } from '../hooks/useStore';
import { OfflineBanner } from '../overlays/OfflineBanner';
import { currentItemOf } from '../playback/audio/queue';
import { screenKindOf } from './screenKinds';
import { tabs } from './tabs';

/** The dock has room for one disc, so a cast video takes the place of paused music. */
function PlayingDisc() {
  const viewing = useStore(useServices().video);
  const isCasting = useCast(({ connection }) => connection === 'connected');
  const audioItem = useMusic(currentItemOf);
  const isMusicPlaying = useMusic(now => now.isPlaying);
  if (viewing && isCasting && !isMusicPlaying) {
    return <CastDisc viewing={viewing} />;
  }
  return audioItem && <MiniPlayer item={audioItem} />;
}

/** Floats the dock, now playing and the offline banner over the stack, so that they stay as screens come and go. */
export function StackChrome({ state, navigation, children }) {
  const isOffline = useSession().link === 'offline';
  const isKeyboardOpen = useIsKeyboardOpen();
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
          leading={<PlayingDisc />}
        />
      )}
    </NowPlayingHost>
  );
}
