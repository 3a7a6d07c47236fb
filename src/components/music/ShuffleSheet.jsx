import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet } from 'react-native';
import { fetchMusicLabels } from '../../api/music';
import { usePlayMusic } from '../../hooks/usePlayMusic';
import { useServerView } from '../../hooks/useServerView';
import { closeSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { ShuffleChips } from './ShuffleChips';

const Heading = ({ children }) => (
  <Txt
    role="heading"
    variant="overline"
    color="textHint"
    style={styles.heading}
  >
    {children}
  </Txt>
);

/** Starts a shuffle of all the music, a genre or a mood. */
export function ShuffleSheet() {
  const { shuffle } = usePlayMusic();
  const view = useServerView('library:musicLabels', (client, signal) =>
    fetchMusicLabels(client, { signal }),
  );

  function shuffleAll() {
    closeSheet();
    shuffle({}, 'All music');
  }

  return (
    <Sheet title="Shuffle">
      <Button icon={Shuffle} label="Shuffle all music" onPress={shuffleAll} />
      <ViewStates view={view} padded>
        {({ genres, moods }) => (
          <>
            {genres.length > 0 && <Heading>Genres</Heading>}
            <ShuffleChips genres={genres} onStart={closeSheet} />
            {moods.length > 0 && <Heading>Moods</Heading>}
            <ShuffleChips moods={moods} onStart={closeSheet} />
          </>
        )}
      </ViewStates>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xl, marginBottom: space.xxs },
});
