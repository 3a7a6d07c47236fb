import Heart from 'lucide-react-native/icons/heart';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet, View } from 'react-native';
import { useMusic } from '../../hooks/useMusic';
import { creditOf, isLive } from '../../playback/audio/musicState';
import { layout, space } from '../../theme/tokens';
import { useItemMarks } from '../items/useItemMarks';
import { addToPlaylist } from '../playlistPicker/addToPlaylist';
import { IconButton } from '../ui/IconButton';
import { Txt } from '../ui/Txt';
import { ToggleButton } from './ToggleButton';
import { useSong } from './useSong';

const LONG_FROM_CHARS = 18;

/** The title and who it is by, between Favorite and Add to playlist, over any problem. */
export function NowPlayingTitle({ item, isCramped }) {
  const songTitle = useSong(item);
  const problem = useMusic(now => now.problem);
  const { isFavorite, toggleFavorite } = useItemMarks(item);
  const isLong = item.title.length >= LONG_FROM_CHARS;
  const credit = isLive(item) ? songTitle : creditOf(item);

  return (
    <>
      <View style={styles.row}>
        <ToggleButton
          icon={Heart}
          label="Favorite"
          isOn={isFavorite}
          filled={isFavorite}
          onPress={toggleFavorite}
        />
        <View style={styles.words}>
          <Txt
            role="heading"
            variant={isLong || isCramped ? 'headingMedium' : 'headingLarge'}
            align="center"
            numberOfLines={2}
          >
            {item.title}
          </Txt>
          {Boolean(credit) && (
            <Txt
              color="textMuted"
              align="center"
              numberOfLines={isLive(item) ? 2 : 1}
            >
              {credit}
            </Txt>
          )}
        </View>
        <View style={styles.side}>
          {!isLive(item) && (
            <IconButton
              icon={ListPlus}
              color="textMuted"
              label="Add to playlist"
              onPress={() => addToPlaylist(item)}
            />
          )}
        </View>
      </View>
      {Boolean(problem) && (
        <Txt variant="supporting" color="negative" align="center">
          {problem}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: { flex: 1, gap: space.hair, paddingHorizontal: space.xxs },
  side: { width: layout.minTarget },
});
