import Tv from 'lucide-react-native/icons/tv';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinFacts } from '../../../../contract/wording/formatText';
import { comingProgrammeOf } from '../../../channels/changeover';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServerNow } from '../../../hooks/useServerNow';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { msUntil } from '../../../lib/channelSlots';
import { BLACK, withOpacity } from '../../../theme/themes';
import { layout, space } from '../../../theme/tokens';
import { CastButton } from '../../cast/CastButton';
import { ChannelLogo } from '../../guide/ChannelLogo';
import { Artwork } from '../../media/Artwork';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Txt } from '../../ui/Txt';
import { ChannelRocker } from './ChannelRocker';
import { ComingProgramme } from './ComingProgramme';
import { GONE, headingOfPause } from './wording';

const TICK_MS = 30_000;
// This covers the wait for a start on the hour, and not a night off the air.
const LONGEST_WAIT_MS = 60 * 60_000;
const BACKDROP_BLUR = 30;

/**
 * A viewer who waits for a programme touches nothing. A phone that locked would stop
 * its timers and miss the start, and so would a profile that closed.
 */
function useKeptAwake(isWaiting) {
  const { platform, idleLock } = useServices();
  useEffect(
    () => (isWaiting ? platform.keepScreenOn() : undefined),
    [isWaiting, platform],
  );
  useEffect(
    () => (isWaiting ? idleLock.hold() : undefined),
    [isWaiting, idleLock],
  );
}

function Backdrop({ item }) {
  const { width, height } = useWindowDimensions();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Artwork
        item={item}
        shape="still"
        width={width}
        height={height}
        radius={0}
        blur={BACKDROP_BLUR}
      />
      <View style={[StyleSheet.absoluteFill, styles.dimming]} />
    </View>
  );
}

function NothingToCome({ isGone, onClose }) {
  const title = isGone ? GONE : 'This channel has nothing to play';
  useAnnouncement(title);
  return (
    <EmptyState
      icon={Tv}
      title={title}
      action={{ label: 'Back to channels', onPress: onClose }}
      style={styles.nothing}
    />
  );
}

/** Shows in place of the picture while nothing is on, and says what comes and when. */
export function PauseCard({ tuner, onClose }) {
  const tuned = useStore(tuner);
  const nowMs = useServerNow(TICK_MS);
  const insets = useSafeAreaInsets();
  const { channel } = tuned;
  const next = comingProgrammeOf(tuned);
  const padding = {
    paddingTop: Math.max(insets.top, space.sm),
    paddingBottom: Math.max(insets.bottom, space.md),
    paddingHorizontal: Math.max(insets.left, insets.right) + space.sm,
  };
  useKeptAwake(Boolean(next) && msUntil(next, nowMs) < LONGEST_WAIT_MS);

  return (
    <View style={[StyleSheet.absoluteFill, styles.card, padding]}>
      {next && <Backdrop item={next.item} />}
      <View style={styles.bar}>
        <IconButton icon={X} label="Close" glyphSize={24} onPress={onClose} />
        <ChannelLogo channel={channel} size={32} />
        <Txt variant="itemName" numberOfLines={1} compact style={styles.name}>
          {joinFacts(channel.number, channel.name)}
        </Txt>
        <CastButton isOverPlayer />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.middle}
      >
        {next ? (
          <ComingProgramme
            slot={next}
            heading={headingOfPause(tuned, next, nowMs)}
          />
        ) : (
          <NothingToCome isGone={tuned.isGone} onClose={onClose} />
        )}
      </ScrollView>
      <ChannelRocker tuner={tuner} style={styles.rocker} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: BLACK },
  dimming: { backgroundColor: withOpacity(BLACK, 0.78) },
  bar: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  name: { flex: 1 },
  middle: { flexGrow: 1, justifyContent: 'center', padding: space.md },
  nothing: { paddingVertical: 0 },
  rocker: { justifyContent: 'center' },
});
