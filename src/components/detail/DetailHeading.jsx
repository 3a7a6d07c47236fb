import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, radius, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { heightOf } from '../media/shapes';
import { usePageWidth } from '../media/usePageWidth';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Title } from '../ui/Title';
import { Txt } from '../ui/Txt';
import { Backdrop } from './Backdrop';
import { detailFactsOf, overlineOf } from './detailFacts';

const POSTER_SCREEN_SHARE = 0.24;
const POSTER_MAX_WIDTH = 220;
const POSTER_OVERLAP_SHARE = { above: 0.85, beside: 0.35 };

function Poster({ item, shape, place }) {
  const { colors } = useTheme();
  const width = Math.min(
    Math.round(usePageWidth() * POSTER_SCREEN_SHARE),
    POSTER_MAX_WIDTH,
  );
  const overlap = {
    marginTop: -Math.round(
      heightOf(shape, width) * POSTER_OVERLAP_SHARE[place],
    ),
    borderColor: colors.divider,
  };
  return (
    <Artwork
      item={item}
      width={width}
      radius={shape === 'circle' ? radius.pill : radius.cover}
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
      <Txt
        variant="itemName"
        color="brand"
        numberOfLines={1}
        style={styles.shrinking}
      >
        {item.seriesTitle}
      </Txt>
      <Icon icon={ChevronRight} size={iconSize.small} color="brand" />
    </Press>
  );
}

/**
 * The backdrop, the poster over its lower edge, the title and the facts, then
 * children. On a tablet the poster stands beside all the words.
 */
export function DetailHeading({ item, children }) {
  const { shape } = aboutKind(item.kind);
  const isTablet = useIsTablet();
  const facts = detailFactsOf(item);
  return (
    <View>
      <Backdrop item={item} />
      <View style={isTablet && styles.sideBySide}>
        {shape !== 'still' && (
          <Poster
            item={item}
            shape={shape}
            place={isTablet ? 'beside' : 'above'}
          />
        )}
        <View style={isTablet && styles.rest}>
          <View style={styles.words}>
            {Boolean(item.seriesId) && <SeriesLink item={item} />}
            <Txt variant="overline" color="textHint">
              {overlineOf(item)}
            </Txt>
            <Title text={item.title} />
            {Boolean(facts) && (
              <Txt variant="supporting" color="textMuted">
                {facts}
              </Txt>
            )}
          </View>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  rest: { flex: 1 },
  words: { gap: space.xxs, paddingHorizontal: layout.pageEdge },
  poster: {
    marginLeft: layout.pageEdge,
    marginBottom: space.lg,
    borderWidth: 1,
  },
  link: {
    minHeight: layout.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
  },
  shrinking: { flexShrink: 1 },
});
