import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { aboutKind } from '../../../../contract/kinds';
import { joinFacts, joinSpoken } from '../../../../contract/wording/formatText';
import { comingProgrammeOf } from '../../../channels/changeover';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServerNow } from '../../../hooks/useServerNow';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { describeSlot, msUntil } from '../../../lib/channelSlots';
import { IDLE_LIMIT_MS } from '../../../session/createIdleLock';
import { BLACK, withOpacity } from '../../../theme/themes';
import { layout, space } from '../../../theme/tokens';
import { CastButton } from '../../cast/CastButton';
import { ChannelLogo } from '../../guide/ChannelLogo';
import { Artwork } from '../../media/Artwork';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { Txt } from '../../ui/Txt';
import { ChannelRocker } from './ChannelRocker';
import { describePause } from './wording';

const TICK_MS = 30_000;
const MAX_PICTURE_WIDTH = 420;
const BACKDROP_BLUR = 30;

/** A locked phone stops its timers, and would miss the start. */
function useScreenKeptOn(isWanted) {
  const { platform } = useServices();
  useEffect(
    () => (isWanted ? platform.keepScreenOn() : undefined),
    [isWanted, platform],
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

function ProgrammePicture({ item, width }) {
  return aboutKind(item.kind).shape === 'square' ? (
    <Artwork item={item} width={(width * 9) / 16} />
  ) : (
    <Artwork item={item} shape="still" width={width} />
  );
}

function Words({ heading, hint, next, align }) {
  const { title, caption = hint } = next ? describeSlot(next) : {};
  useAnnouncement(joinSpoken(heading, title, caption));
  return (
    <View style={[styles.words, align === 'center' && styles.centred]}>
      <Txt role="heading" variant="headingLarge" align={align} compact>
        {heading}
      </Txt>
      {next && (
        <Txt variant="headingSmall" color="brand" align={align}>
          {title}
        </Txt>
      )}
      {Boolean(caption) && (
        <Txt variant="supporting" color="textMuted" align={align}>
          {caption}
        </Txt>
      )}
      {next?.isNew && <Badge label="New" tone="brand" />}
    </View>
  );
}

/** Shows in place of the picture while nothing is on, and says what comes and when. */
export function PauseCard({ tuner, onClose }) {
  const tuned = useStore(tuner);
  const nowMs = useServerNow(TICK_MS);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { channel } = tuned;
  const next = comingProgrammeOf(tuned);
  const isWide = width > height;
  const room = isWide ? width * 0.36 : width - 2 * layout.pageEdge;
  const padding = {
    paddingTop: Math.max(insets.top, space.sm),
    paddingBottom: Math.max(insets.bottom, isWide ? space.sm : space.xl),
    paddingHorizontal: Math.max(insets.left, insets.right) + space.sm,
  };
  useScreenKeptOn(Boolean(next) && msUntil(next, nowMs) < IDLE_LIMIT_MS);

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
        contentContainerStyle={[styles.middle, isWide && styles.sideBySide]}
      >
        {next && (
          <ProgrammePicture
            item={next.item}
            width={Math.min(room, MAX_PICTURE_WIDTH)}
          />
        )}
        <Words
          {...describePause(tuned, nowMs)}
          next={next}
          align={isWide && next ? undefined : 'center'}
        />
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
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.md,
  },
  sideBySide: { flexDirection: 'row' },
  words: { flexShrink: 1, alignItems: 'flex-start', gap: space.xs },
  centred: { alignItems: 'center' },
  rocker: { justifyContent: 'center' },
});
