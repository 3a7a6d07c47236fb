import { fetchIptvChannels } from '../../api/live';
import { useOpenItem } from '../../hooks/useOpenItem';
import { usePagedView } from '../../hooks/usePagedView';
import { useServerNow } from '../../hooks/useServerNow';
import { slotsFrom } from '../../lib/channelSlots';
import { useKeptCurrent } from '../channels/useKeptCurrent';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { TabListPage } from '../nav/TabListPage';
import { ViewStates } from '../ui/ViewStates';
import { IptvRow } from './IptvRow';

const TICK_MS = 15_000;

/** Channels with what is on now and next. */
export function IptvList({ viewKey, lineup, header, empty }) {
  const { playItem } = useOpenItem();
  const channels = usePagedView(viewKey, (client, page) =>
    fetchIptvChannels(client, { ...lineup, ...page }),
  );
  const nowMs = useServerNow(TICK_MS);
  // A channel comes with one slot to spare, so the list reloads only once two have ended.
  const isStale = channels.items.some(
    ({ slots }) => slots.length - slotsFrom(slots, nowMs).length > 1,
  );
  useKeptCurrent(viewKey, { isStale, nowMs });

  return (
    <TabListPage
      data={channels.items}
      keyExtractor={channel => channel.id}
      renderItem={({ item }) => (
        <IptvRow
          channel={item}
          nowMs={nowMs}
          onPress={() => playItem({ ...item, lineup })}
        />
      )}
      onRefresh={channels.refresh}
      onEndReached={channels.loadMore}
      header={
        <>
          {header}
          <ViewStates
            view={channels}
            skeleton={<ItemRowSkeleton shape="square" count={8} />}
          >
            {({ total }) => total === 0 && empty}
          </ViewStates>
        </>
      }
    />
  );
}
