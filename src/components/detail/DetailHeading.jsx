import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { detailFactsOf, overlineOf } from '../../lib/detailFacts';
import { aboutKind } from '../../lib/itemKinds';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, radius, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { heightOf } from '../media/shapes';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Title } from '../ui/Title';
import { Txt } from '../ui/Txt';
import { Backdrop } from './Backdrop';

const POSTER_SCREEN_SHARE = 0.24;
const POSTER_MAX_WIDTH = 140;
const POSTER_OVERLAP_SHARE = 0.85;

function Poster({ item, shape }) {
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const width = Math.min(
    Math.round(screen.width * POSTER_SCREEN_SHARE),
    POSTER_MAX_WIDTH,
  );
  const overlap = {
    marginTop: -Math.round(heightOf(shape, width) * POSTER_OVERLAP_SHARE),
    borderColor: colors.divider,
  };
  return (
    <Artwork
      item={item}
      width={width}
      radius={radius.cover}
      style={[styles.poster, overlap]}
    />
  );
}

function SeriesLink({ item }) {
  const { openItem } = useOpenItem();
  return (
    <Press
      feedback="row"
      label={`Go to ${item.seriesTitle}`}
      onPress={() => openItem({ id: item.seriesId, kind: 'series' })}
      style={styles.link}
    >
      <Txt variant="itemName" color="brand" style={styles.shrinking}>
        {item.seriesTitle}
      </Txt>
      <Icon icon={ChevronRight} size={iconSize.small} color="brand" />
    </Press>
  );
}

/** The backdrop, the poster over its lower edge, the title and the facts. */
export function DetailHeading({ item }) {
  const { shape } = aboutKind(item.kind);
  return (
    <View>
      <Backdrop item={item} />
      <View style={styles.words}>
        {shape !== 'still' && <Poster item={item} shape={shape} />}
        {Boolean(item.seriesId) && <SeriesLink item={item} />}
        <Txt variant="overline" color="textHint">
          {overlineOf(item)}
        </Txt>
        <Title text={item.title} />
        <Txt variant="supporting" color="textMuted">
          {detailFactsOf(item)}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xxs, paddingHorizontal: layout.pageEdge },
  poster: { marginBottom: space.md, borderWidth: 1 },
  link: {
    minHeight: layout.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
  },
  shrinking: { flexShrink: 1 },
});
