import { StyleSheet, View } from 'react-native';
import { fetchChannels } from '../../api/channels';
import { usePagedView } from '../../hooks/usePagedView';
import { useServerNow } from '../../hooks/useServerNow';
import { useSession } from '../../hooks/useSession';
import { layout, radius } from '../../theme/tokens';
import { inLinesOf } from '../../utils/inLinesOf';
import { useKeptCurrent } from '../guide/useKeptCurrent';
import { useRowColumns } from '../media/useRowColumns';
import { TabListPage } from '../tabs/TabListPage';
import { SkeletonBlock, SkeletonGroup } from '../ui/Skeleton';
import { ViewStates } from '../ui/ViewStates';
import { ChannelCard } from './ChannelCard';
import { hasMovedOn } from './describeCard';
import { NoChannels } from './NoChannels';
import { ParkedChannels } from './ParkedChannels';
import { ReadyMade } from './ReadyMade';
import { useFollowedLineup, withFirstRevision } from './useFollowedLineup';

const VIEW_KEY = 'channels:now';
const TICK_MS = 1000;

/** One line of `columns` equal places, each filled by `renderCard(column)`. */
function CardLine({ columns, renderCard }) {
  return (
    <View style={styles.line}>
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={styles.place}>
          {renderCard(column)}
        </View>
      ))}
    </View>
  );
}

const renderBlankCard = () => (
  <SkeletonBlock height={190} radius={radius.panel} />
);

function CardsSkeleton({ columns }) {
  return (
    <SkeletonGroup>
      {[1, 2, 3].map(lineNo => (
        <CardLine key={lineNo} columns={columns} renderCard={renderBlankCard} />
      ))}
    </SkeletonGroup>
  );
}

/** Every channel as a card, under the tab's `tools`. */
export function OnNowList({ tools }) {
  const channels = usePagedView(VIEW_KEY, withFirstRevision(fetchChannels));
  const parked = channels.items.filter(channel => channel.isParked);
  const onDial = channels.items.filter(channel => !channel.isParked);
  const columns = useRowColumns();
  const { profile } = useSession();
  const hasOffers = profile?.isOwner && Boolean(channels.data);
  const nowMs = useServerNow(TICK_MS);
  const isStale = onDial.some(channel => hasMovedOn(channel, nowMs));
  useKeptCurrent(VIEW_KEY, { isStale, nowMs });
  useFollowedLineup(VIEW_KEY, channels.data?.revision);

  const renderChannel = channel =>
    channel && <ChannelCard channel={channel} nowMs={nowMs} />;

  return (
    <TabListPage
      data={inLinesOf(columns, onDial)}
      keyExtractor={([first]) => first.id}
      renderItem={({ item: line }) => (
        <CardLine
          columns={columns}
          renderCard={column => renderChannel(line[column])}
        />
      )}
      onRefresh={channels.refresh}
      onEndReached={channels.loadMore}
      header={
        <>
          {channels.data?.total !== 0 && tools}
          <ViewStates
            view={channels}
            skeleton={<CardsSkeleton columns={columns} />}
          >
            {({ total }) => total === 0 && <NoChannels />}
          </ViewStates>
        </>
      }
      ListFooterComponent={
        <>
          {parked.length > 0 && <ParkedChannels channels={parked} />}
          {hasOffers && <ReadyMade channels={channels.items} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: layout.tileGap,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: layout.tileGap,
  },
  place: { flex: 1 },
});
