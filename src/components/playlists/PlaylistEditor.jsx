import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/tokens';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { useColumn } from '../nav/useColumn';
import { useContentInsets } from '../nav/useContentInsets';
import { DraggableList } from '../ui/DraggableList';
import { EmptyState } from '../ui/EmptyState';
import { ViewError } from '../ui/ViewError';
import { EntryRow, useEntryHeight } from './EntryRow';
import { PlaylistHeading } from './PlaylistHeading';
import { useDraggedEntries } from './useDraggedEntries';
import { useEntryEdits } from './useEntryEdits';
import { useEntryItems } from './useEntryItems';
import { usePlayPlaylist } from './usePlayPlaylist';

const keyOf = entry => entry.key;

function NoEntries() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ListPlus}
      title="Nothing here yet"
      hint="Choose Add to playlist on a song or video."
      action={{
        label: 'Browse the library',
        onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
      }}
    />
  );
}

/** The entries of a loaded `usePlaylist` view, to play, drag and swipe away. */
export function PlaylistEditor({ view, onScrollOffsetChange }) {
  const playlist = view.data;
  const { bottom } = useContentInsets();
  const column = useColumn();
  const height = useEntryHeight();
  const [headerHeight, setHeaderHeight] = useState(0);
  const edits = useEntryEdits(playlist);
  const playing = usePlayPlaylist(playlist);
  const { itemsById, onViewableItemsChanged } = useEntryItems(playlist);
  const { entries, onDragEnd } = useDraggedEntries(
    playlist.itemIds,
    edits.move,
  );

  const renderEntry = useCallback(
    ({ item: { itemId }, getIndex, drag, isActive }) =>
      itemsById.has(itemId) ? (
        <EntryRow
          item={itemsById.get(itemId)}
          index={getIndex()}
          count={entries.length}
          isLifted={isActive}
          edits={edits}
          onPlay={playing.playFrom}
          onLift={drag}
        />
      ) : (
        <View style={{ height }}>
          <ItemRowSkeleton shape="square" />
        </View>
      ),
    [itemsById, entries, edits, playing.playFrom, height],
  );

  return (
    <DraggableList
      data={entries}
      keyExtractor={keyOf}
      renderItem={renderEntry}
      getItemLayout={(_, index) => ({
        index,
        length: height,
        offset: headerHeight + index * height,
      })}
      initialNumToRender={12}
      onViewableItemsChanged={onViewableItemsChanged}
      onScrollOffsetChange={onScrollOffsetChange}
      autoscrollThreshold={layout.dockClearance}
      onDragEnd={onDragEnd}
      containerStyle={[
        styles.list,
        { marginHorizontal: column.paddingHorizontal },
      ]}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListEmptyComponent={NoEntries}
      ListHeaderComponent={
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <PlaylistHeading playlist={playlist} playing={playing} />
          <ViewError view={view} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
