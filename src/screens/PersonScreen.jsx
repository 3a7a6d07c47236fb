import { fetchPerson } from '../api/related';
import { PersonSummary } from '../components/detail/PersonSummary';
import { Tile } from '../components/items/Tile';
import { GridSkeleton, TileLine } from '../components/media/TileLine';
import { useGrid } from '../components/media/useGrid';
import { ListPage } from '../components/nav/ListPage';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';
import { inLinesOf } from '../utils/inLinesOf';

export default function PersonScreen({ route }) {
  const { name } = route.params;
  const { columns, tileWidth } = useGrid('poster');
  const view = useServerView(`person:${name}`, (client, signal) =>
    fetchPerson(client, name, { signal }),
  );

  const renderLine = ({ item: items }) => (
    <TileLine>
      {items.map((item, column) => (
        <Tile key={column} item={item} shape="poster" width={tileWidth} />
      ))}
    </TileLine>
  );

  return (
    <ListPage
      overline="Cast and crew"
      title={name}
      wide
      onRefresh={view.refresh}
      header={
        <ViewStates view={view} skeleton={<GridSkeleton shape="poster" />}>
          {person => <PersonSummary person={person} />}
        </ViewStates>
      }
      data={inLinesOf(columns, view.data?.items ?? [])}
      renderItem={renderLine}
    />
  );
}
