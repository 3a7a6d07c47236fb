import { StyleSheet } from 'react-native';
import { fetchChannels } from '../../api/channels';
import { usePagedView } from '../../hooks/usePagedView';
import { useServerNow } from '../../hooks/useServerNow';
import { useSession } from '../../hooks/useSession';
import { slotsFrom } from '../../lib/channelSlots';
import { layout, radius } from '../../theme/tokens';
import { TabListPage } from '../nav/TabListPage';
import { SkeletonBlock, SkeletonGroup } from '../ui/Skeleton';
import { ViewStates } from '../ui/ViewStates';
import { ChannelCard } from './ChannelCard';
import { NoChannels } from './NoChannels';
import { ReadyMade } from './ReadyMade';
import { useKeptCurrent } from './useKeptCurrent';

const VIEW_KEY = 'channels:now';
const TICK_MS = 1000;
const OFFER_UNDER_CHANNELS = 4;

function CardsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {[1, 2, 3].map(no => (
        <SkeletonBlock key={no} height={190} radius={radius.panel} />
      ))}
    </SkeletonGroup>
  );
}

/** Every channel as a card, under the tab's `tools`. */
export function OnNowList({ tools }) {
  const channels = usePagedView(VIEW_KEY, fetchChannels);
  const { profile } = useSession();
  const hasOffers =
    profile?.isOwner && channels.data?.total < OFFER_UNDER_CHANNELS;
  const nowMs = useServerNow(TICK_MS);
  const isStale = channels.items.some(
    ({ slots }) => slotsFrom(slots, nowMs).length < slots.length,
  );
  useKeptCurrent(VIEW_KEY, { isStale, nowMs });

  return (
    <TabListPage
      data={channels.items}
      keyExtractor={channel => channel.id}
      renderItem={({ item }) => <ChannelCard channel={item} nowMs={nowMs} />}
      onRefresh={channels.refresh}
      onEndReached={channels.loadMore}
      ListHeaderComponent={
        <>
          {channels.data?.total !== 0 && tools}
          <ViewStates view={channels} skeleton={<CardsSkeleton />}>
            {({ total }) => total === 0 && <NoChannels />}
          </ViewStates>
        </>
      }
      ListFooterComponent={hasOffers && <ReadyMade channels={channels.items} />}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: layout.tileGap, paddingHorizontal: layout.pageEdge },
});
