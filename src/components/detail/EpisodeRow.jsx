import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentItem } from '../../hooks/useCurrentItem';
import { useOpenItem } from '../../hooks/useOpenItem';
import { layout, space } from '../../theme/tokens';
import { ItemRow } from '../items/ItemRow';
import { Txt } from '../ui/Txt';
import { episodeFactsOf } from './detailFacts';

const STILL_WIDTH = 128;

/** An episode in its series. A tap plays it. */
export const EpisodeRow = memo(function ListedEpisode({ episode }) {
  const { playItem } = useOpenItem();
  const facts = episodeFactsOf(useCurrentItem(episode));
  return (
    <View style={styles.block}>
      <ItemRow
        item={episode}
        place="series"
        artworkWidth={STILL_WIDTH}
        caption={facts}
        onPress={playItem}
      />
      {Boolean(episode.description) && (
        <Txt
          variant="supporting"
          color="textMuted"
          numberOfLines={2}
          style={styles.plot}
        >
          {episode.description}
        </Txt>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { paddingBottom: space.xs },
  plot: { paddingHorizontal: layout.pageEdge, marginBottom: space.sm },
});
