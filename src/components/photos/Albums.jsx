import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';
import {
  formatCount,
  joinFacts,
  joinSpoken,
} from '../../../contract/wording/formatText';
import { fetchPhotoAlbums } from '../../api/photos';
import { usePagedView } from '../../hooks/usePagedView';
import { spanOf } from '../../lib/photoFacts';
import { space } from '../../theme/tokens';
import { inLinesOf } from '../../utils/inLinesOf';
import { ToolRow } from '../library/ToolRow';
import { UnlessHidden } from '../library/UnlessHidden';
import { Artwork } from '../media/Artwork';
import { GridSkeleton, TileLine } from '../media/TileLine';
import { useGrid } from '../media/useGrid';
import { TabListPage } from '../tabs/TabListPage';
import { EmptyState } from '../ui/EmptyState';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { PHOTO_VIEWS } from './useTimeline';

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
    <TileLine>
      {albums.map((album, column) => (
        <AlbumTile key={column} album={album} width={tileWidth} />
      ))}
    </TileLine>
  );

  return (
    <TabListPage
      data={inLinesOf(columns, view.items)}
      keyExtractor={([album]) => album.id}
      renderItem={renderRow}
      onEndReached={view.loadMore}
      onRefresh={view.refresh}
      header={
        <>
          {header}
          <ViewStates
            view={view}
            skeleton={
              <>
                <ToolRow />
                <GridSkeleton shape="square" />
              </>
            }
            isEmpty={({ total }) => total === 0}
            empty={
              <UnlessHidden kind="photo">
                <EmptyState
                  icon={Images}
                  title="No albums yet"
                  hint="Each folder of photos on your server becomes an album."
                />
              </UnlessHidden>
            }
          >
            {({ total }) => <ToolRow count={formatCount(total, 'album')} />}
          </ViewStates>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  name: { marginTop: space.sm, marginBottom: space.hair },
});
