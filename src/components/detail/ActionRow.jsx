import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Heart from 'lucide-react-native/icons/heart';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { useItemMarks } from '../../hooks/useItemMarks';
import { useSession } from '../../hooks/useSession';
import { aboutKind } from '../../lib/itemKinds';
import { confirm } from '../../overlays/confirm';
import { space } from '../../theme/tokens';
import { DownloadAction } from '../downloads/DownloadAction';
import { addToPlaylist, fitsPlaylist } from '../playlists/addToPlaylist';
import { DetailAction } from './DetailAction';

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
      {aboutKind(item.kind).isWatchable && !item.isLive && (
        <DetailAction
          icon={isWatched ? CircleCheckBig : Check}
          label={item.kind === 'podcastEpisode' ? 'Played' : 'Watched'}
          isOn={isWatched}
          onPress={() => changeWatched(item, isWatched, toggleWatched)}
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

/** A series asks first, since one tap replaces the marks of all its episodes. */
async function changeWatched(item, isWatched, toggleWatched) {
  const state = isWatched ? 'unwatched' : 'watched';
  const question = {
    title: `Mark every episode as ${state}?`,
    message: `This replaces your place in ${item.title}.`,
    confirmLabel: `Mark all as ${state}`,
  };
  if (item.kind !== 'series' || (await confirm(question))) {
    await toggleWatched();
  }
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
