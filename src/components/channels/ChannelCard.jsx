import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useSession } from '../../hooks/useSession';
import { useHasLargeText } from '../../hooks/useTextScale';
import { describeSlot } from '../../lib/channelSlots';
import { iconSize, layout, space } from '../../theme/tokens';
import { ChannelLogo } from '../guide/ChannelLogo';
import { TwoLines } from '../guide/Lines';
import { usePageWidth } from '../media/usePageWidth';
import { useRowColumns } from '../media/useRowColumns';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { describeCard } from './describeCard';
import { FeaturedSlot } from './FeaturedSlot';
import { useChannelMenu } from './useChannelMenu';

const LOGO_SIZE = 40;
const PADDING = space.lg;
const ROOM_FOR_MENU = layout.minTarget - PADDING;

/** With large text the name stands under the logo, where it has the card's whole width. */
function Identity({ channel, hasMenu }) {
  const isStacked = useHasLargeText();
  const besideName = LOGO_SIZE + space.md + (hasMenu ? ROOM_FOR_MENU : 0);
  const nameWidth = useCardWidth() - 2 * PADDING - (isStacked ? 0 : besideName);
  return (
    <View
      style={
        isStacked ? styles.stack : [styles.row, hasMenu && styles.besideMenu]
      }
    >
      <ChannelLogo channel={channel} size={LOGO_SIZE} />
      <View style={!isStacked && styles.rest}>
        <Txt variant="overline" color="textHint" style={styles.number}>
          {`Channel ${channel.number}`}
        </Txt>
        <TwoLines
          variant="headingSmall"
          text={channel.name}
          width={nameWidth}
          compact={false}
        />
      </View>
    </View>
  );
}

function useCardWidth() {
  const columns = useRowColumns();
  const gaps = 2 * layout.pageEdge + (columns - 1) * layout.tileGap;
  return (usePageWidth() - gaps) / columns;
}

function MoreButton({ channel, disabled }) {
  const openMenu = useChannelMenu(channel);
  return (
    <View style={styles.more}>
      <IconButton
        icon={EllipsisVertical}
        color="textMuted"
        label={`More for ${channel.name}`}
        disabled={disabled}
        onPress={openMenu}
      />
    </View>
  );
}

function spokenOf({ slot, heading, isOn }) {
  const { title } = describeSlot(slot);
  const words = isOn ? [`now ${title}`] : [heading, title];
  return joinSpoken(...words, slot.isNew && 'New');
}

/** A channel with what is on now and next. A tap joins it. */
export function ChannelCard({ channel, nowMs }) {
  const { navigate } = useNavigation();
  const { profile, link } = useSession();
  const { notice, footnote, isNextNew, ...featured } = describeCard(
    channel,
    nowMs,
  );
  const label = joinSpoken(
    channel.name,
    `Channel ${channel.number}`,
    notice,
    featured.slot && spokenOf(featured),
    footnote,
    isNextNew && 'New',
  );

  return (
    <Card style={styles.card}>
      <Press
        feedback="card"
        label={label}
        disabled={link === 'offline'}
        onPress={() => navigate('WatchChannel', { channel })}
        style={styles.body}
      >
        <Identity channel={channel} hasMenu={profile?.isOwner} />
        {notice && (
          <View style={styles.line}>
            <Icon icon={Moon} size={iconSize.small} color="textMuted" />
            <Txt variant="supporting" color="textMuted" style={styles.rest}>
              {notice}
            </Txt>
          </View>
        )}
        {featured.slot && <FeaturedSlot {...featured} nowMs={nowMs} />}
        {footnote && (
          <View style={styles.line}>
            <Txt
              variant="supporting"
              color="textMuted"
              numberOfLines={1}
              style={styles.next}
            >
              {footnote}
            </Txt>
            {isNextNew && <Badge label="New" />}
          </View>
        )}
      </Press>
      {profile?.isOwner && (
        <MoreButton channel={channel} disabled={link === 'offline'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { gap: space.md, padding: PADDING },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.sm },
  number: { marginBottom: space.hair },
  rest: { flex: 1 },
  besideMenu: { marginRight: ROOM_FOR_MENU },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  next: { flexShrink: 1 },
  more: { position: 'absolute', top: space.md, right: space.xxs },
});
