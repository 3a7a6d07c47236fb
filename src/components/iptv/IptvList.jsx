import { fetchIptvChannels } from '../../api/live';
import { useOpenItem } from '../../hooks/useOpenItem';
import { usePagedView } from '../../hooks/usePagedView';
import { useServerNow } from '../../hooks/useServerNow';
import { slotsFrom } from '../../lib/channelSlots';
import { inLinesOf } from '../../utils/inLinesOf';
import { useKeptCurrent } from '../guide/useKeptCurrent';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { RowGrid } from '../media/RowGrid';
import { GridSkeleton, TileLine } from '../media/TileLine';
import { useGrid } from '../media/useGrid';
import { useRowColumns } from '../media/useRowColumns';
import { TabListPage } from '../tabs/TabListPage';
import { ViewStates } from '../ui/ViewStates';
import { IptvRow } from './IptvRow';
import { IptvTile } from './IptvTile';
import { IptvTools } from './IptvTools';

const TICK_MS = 15_000;

/** Channels with what is on now, as a list or a grid. */
export function IptvList({ viewKey, lineup, choices, header, empty }) {
  const { playItem } = useOpenItem();
  const { isList } = choices;
  const rowColumns = useRowColumns();
  const { columns, tileWidth } = useGrid('square');
  const channels = usePagedView(viewKey, (client, page) =>
    fetchIptvChannels(client, { ...lineup, ...page }),
  );
  const nowMs = useServerNow(TICK_MS);
  // Each channel comes with one more slot than is shown, so the list needs
  // reloading only once two have ended.
  const isStale = channels.items.some(
    ({ slots }) => slots.length - slotsFrom(slots, nowMs).length > 1,
  );
  useKeptCurrent(viewKey, { isStale, nowMs });

  function renderLine({ item: line }) {
    const [Line, Channel] = isList ? [RowGrid, IptvRow] : [TileLine, IptvTile];
    return (
      <Line>
        {line.map((channel, column) => (
          <Channel
            key={column}
            channel={channel}
            nowMs={nowMs}
            width={tileWidth}
            onPress={() => playItem({ ...channel, lineup })}
          />
        ))}
      </Line>
    );
  }

  return (
    <TabListPage
      data={inLinesOf(isList ? rowColumns : columns, channels.items)}
      keyExtractor={([first]) => first.id}
      renderItem={renderLine}
      onRefresh={channels.refresh}
      onEndReached={channels.loadMore}
      header={
        <>
          {header}
          <IptvTools total={channels.data?.total} choices={choices} />
          <ViewStates
            view={channels}
            skeleton={
              isList ? (
                <ItemRowSkeleton shape="square" count={8} />
              ) : (
                <GridSkeleton shape="square" />
              )
            }
          >
            {({ total }) => total === 0 && empty}
          </ViewStates>
        </>
      }
    />
  );
}
