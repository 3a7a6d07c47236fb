import { ScrollView, StyleSheet } from 'react-native';
import { timecodeAt } from '../../../contract/timecode';
import { useOpenItem } from '../../hooks/useOpenItem';
import { layout, radius, space } from '../../theme/tokens';
import { formatClock } from '../../utils/formatDuration';
import { Artwork } from '../media/Artwork';
import { shapes } from '../media/shapes';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

/** A clip from start to end in a few `pictures`. A tap plays from that one. */
export function Filmstrip({ item, pictures }) {
  const { playItem } = useOpenItem();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {pictures.map(({ atSec, url }) => {
        const moment = timecodeAt(item.cameraMeta, atSec) ?? formatClock(atSec);
        return (
          <Press
            key={atSec}
            label={`Play from ${moment}`}
            onPress={() => playItem(item, { startSec: atSec, stillUrl: url })}
            style={styles.picture}
          >
            <Artwork
              item={item}
              url={url}
              width={shapes.still.rowWidth}
              radius={radius.thumbnail}
              fit="contain"
            />
            <Txt variant="caption" color="textMuted" compact>
              {moment}
            </Txt>
          </Press>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: space.xxs,
    paddingTop: space.lg,
    paddingHorizontal: layout.pageEdge,
  },
  picture: { gap: space.xs },
});
