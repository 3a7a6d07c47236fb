import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Heart from 'lucide-react-native/icons/heart';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { canBeWatched, watchedWordOf } from '../../../contract/kinds';
import { capitalised } from '../../../contract/wording/formatText';
import { useSession } from '../../hooks/useSession';
import { space } from '../../theme/tokens';
import { useItemMarks } from '../items/useItemMarks';
import { addToPlaylist, fitsPlaylist } from '../playlistPicker/addToPlaylist';
import { DetailAction } from './DetailAction';
import { DownloadAction } from './DownloadAction';

/** What can be done with the item besides playing it, one `DetailAction` each. */
export function ActionRow({ item }) {
  const navigation = useNavigation();
  const { profile } = useSession();
  const { isFavorite, isWatched, toggleFavorite, toggleWatched } =
    useItemMarks(item);

  return (
    <View style={styles.row}>
      <DetailAction
        icon={Heart}
        label="Favorite"
        isOn={isFavorite}
        filled={isFavorite}
        onPress={toggleFavorite}
      />
      {fitsPlaylist(item) && (
        <DetailAction
          icon={ListPlus}
          label="Add to playlist"
          caption="Playlist"
          onPress={() => addToPlaylist(item)}
        />
      )}
      {canBeWatched(item) && (
        <DetailAction
          icon={isWatched ? CircleCheckBig : Check}
          label={capitalised(watchedWordOf(item))}
          isOn={isWatched}
          onPress={toggleWatched}
        />
      )}
      <DownloadAction item={item} />
      {profile?.isOwner && (
        <DetailAction
          icon={Pencil}
          label="Edit"
          onPress={() => navigation.navigate('EditItem', { itemId: item.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: space.hair,
    paddingTop: space.xxs,
    marginHorizontal: -space.md,
  },
});
