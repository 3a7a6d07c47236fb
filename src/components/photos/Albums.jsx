import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { fetchPhotoAlbums } from '../../api/photos';
import { usePagedView } from '../../hooks/usePagedView';
import { spanOf } from '../../lib/photoFacts';
import { layout, space } from '../../theme/tokens';
import { formatCount, joinFacts, joinSpoken } from '../../utils/formatText';
import { GridLine } from '../library/LibraryLine';
import { Artwork } from '../media/Artwork';
import { useGrid } from '../media/useGrid';
import { TabListPage } from '../nav/TabListPage';
import { EmptyState } from '../ui/EmptyState';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { PhotoTools } from './PhotoTools';
import { PHOTO_VIEWS } from './useTimeline';

const inRowsOf = (columns, items) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

function AlbumTile({ album, width }) {
  const navigation = useNavigation();
  const { sourceId, folder, title, cover } = album;
  const facts = [spanOf(album), formatCount(album.count, 'photo')];

  return (
    <Press
      label={joinSpoken(title, 'album', ...facts)}
      onPress={() =>
        navigation.navigate('PhotoAlbum', { sourceId, folder, title })
      }
      style={{ width }}
    >
      <Artwork item={{ ...cover, title }} shape="square" width={width} />
      <Txt variant="tileName" numberOfLines={2} style={styles.name}>
        {title}
      </Txt>
      <Txt variant="caption" color="textMuted">
        {joinFacts(...facts)}
      </Txt>
    </Press>
  );
}

/** Every folder of photos as an album, the latest first, under `header`. */
export function Albums({ header }) {
  const { columns, tileWidth } = useGrid('square');
  const view = usePagedView(`${PHOTO_VIEWS}:albums`, fetchPhotoAlbums);

  const renderRow = ({ item: albums }) => (
    <View style={styles.row}>
      {albums.map((album, column) => (
        <AlbumTile key={column} album={album} width={tileWidth} />
      ))}
    </View>
  );

  return (
    <TabListPage
      data={inRowsOf(columns, view.items)}
      keyExtractor={([album]) => album.id}
      renderItem={renderRow}
      onEndReached={view.loadMore}
      onRefresh={view.refresh}
      ListHeaderComponent={
        <>
          {header}
          <ViewStates
            view={view}
            skeleton={
              <GridLine
                items={Array.from({ length: columns })}
                shape="square"
                tileWidth={tileWidth}
              />
            }
            isEmpty={({ total }) => total === 0}
            empty={
              <EmptyState
                icon={Images}
                title="No albums yet"
                hint="Each folder of photos on your server becomes an album."
              />
            }
          >
            {({ total }) => <PhotoTools count={formatCount(total, 'album')} />}
          </ViewStates>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: layout.tileGap,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.xl,
  },
  name: { marginTop: space.sm, marginBottom: space.hair },
});
