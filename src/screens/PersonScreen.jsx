import { StyleSheet, View } from 'react-native';
import { fetchPerson } from '../api/related';
import { PersonSummary } from '../components/detail/PersonSummary';
import { TileGrid } from '../components/media/TileGrid';
import { TileSkeleton } from '../components/media/TileSkeleton';
import { useGrid } from '../components/media/useGrid';
import { ListPage } from '../components/nav/ListPage';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';
import { layout, space } from '../theme/tokens';

const inLines = (items, columns) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, line) =>
    items.slice(line * columns, (line + 1) * columns),
  );

const renderLine = ({ item: items }) => (
  <View style={styles.line}>
    <TileGrid items={items} />
  </View>
);

export default function PersonScreen({ route }) {
  const { name } = route.params;
  const { columns, tileWidth } = useGrid('poster');
  const view = useServerView(`person:${name}`, (client, signal) =>
    fetchPerson(client, name, { signal }),
  );
  const skeleton = (
    <View style={styles.skeleton}>
      {Array.from({ length: columns }, (_, column) => (
        <TileSkeleton key={column} shape="poster" width={tileWidth} />
      ))}
    </View>
  );

  return (
    <ListPage
      overline="Cast and crew"
      title={name}
      onRefresh={view.refresh}
      header={
        <ViewStates view={view} skeleton={skeleton}>
          {person => <PersonSummary person={person} />}
        </ViewStates>
      }
      data={inLines(view.data?.items ?? [], columns)}
      renderItem={renderLine}
    />
  );
}

const styles = StyleSheet.create({
  line: { marginBottom: space.xl },
  skeleton: {
    flexDirection: 'row',
    gap: layout.tileGap,
    paddingHorizontal: layout.pageEdge,
  },
});
