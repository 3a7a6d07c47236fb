import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { Txt } from '../components/ui/Txt';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useObstacle } from '../hooks/useObstacle';
import { timings } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import { iconSize, layout, radius, space } from '../theme/tokens';

const MESSAGE = 'Offline — showing downloads';
const UNTIL_REMOVED = 0;

function BannerPill() {
  const obstacle = useObstacle();
  const title = obstacle?.title ?? MESSAGE;
  useAnnouncement(title);
  const { colors } = useTheme();
  const marginTop = useSafeAreaInsets().top + layout.headerClearance;
  return (
    <View
      style={[styles.pill, { marginTop, backgroundColor: colors.textMain }]}
    >
      <Icon
        icon={obstacle ? Hourglass : WifiOff}
        size={iconSize.small}
        color="ground"
      />
      <Txt role="alert" variant="tileName" color="ground" compact>
        {title}
      </Txt>
    </View>
  );
}

/** Stays under the header for as long as it is mounted, and lets taps through. */
export function OfflineBanner() {
  const notifier = useRef(null);
  const animationDuration = useReducedMotion() ? 0 : timings.toast.duration;
  useEffect(() => notifier.current.showNotification({}), []);

  return (
    <NotifierRoot
      ref={notifier}
      omitGlobalMethodsHookup
      Component={BannerPill}
      duration={UNTIL_REMOVED}
      animationDuration={animationDuration}
      swipeEnabled={false}
      hideOnPress={false}
      containerStyle={styles.untouchable}
    />
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  pill: {
    height: 32,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
});
