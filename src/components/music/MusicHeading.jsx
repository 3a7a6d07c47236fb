import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { aboutKind } from '../../../contract/kinds';
import { useIsOutOfReach } from '../../hooks/useDownloads';
import { useIsTablet } from '../../hooks/useIsTablet';
import { layout, radius, space } from '../../theme/tokens';
import { ActionRow } from '../detail/ActionRow';
import { Artwork } from '../media/Artwork';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';
import { Title } from '../ui/Title';
import { Txt } from '../ui/Txt';
import { CoverGlow } from './CoverGlow';

const COVER_SCREEN_SHARE = 0.52;
const COVER_MAX_WIDTH = 260;
const SHORT_TITLE_CHARS = 14;
const TABLET_GLOW_HEIGHT = 128;

function Words({ item, facts, align }) {
  const isShort = item.title.length <= SHORT_TITLE_CHARS;
  return (
    <View style={styles.words}>
      <Txt variant="overline" color="textHint" align={align}>
        {aboutKind(item.kind).name}
      </Txt>
      <Title
        text={item.title}
        variant={isShort ? 'displayLarge' : 'displaySmall'}
        align={align}
      />
      {Boolean(item.artist) && (
        <Txt variant="itemName" align={align}>
          {item.artist}
        </Txt>
      )}
      <Txt variant="supporting" color="textMuted" align={align}>
        {facts}
      </Txt>
    </View>
  );
}

function Actions({ item, onPlay, onShuffle, style }) {
  const isOutOfReach = useIsOutOfReach(item);
  return (
    <View style={[styles.actions, style]}>
      <View style={styles.pills}>
        <PlayButton
          disabled={isOutOfReach}
          onPress={onPlay}
          style={styles.pill}
        />
        <Button
          variant="outlined"
          icon={Shuffle}
          label="Shuffle"
          disabled={isOutOfReach}
          onPress={onShuffle}
          style={styles.pill}
        />
      </View>
      <ActionRow item={item} />
    </View>
  );
}

function Picture({ item }) {
  const { width } = useWindowDimensions();
  const isRound = aboutKind(item.kind).shape === 'circle';
  return (
    <Artwork
      item={item}
      width={Math.min(Math.round(width * COVER_SCREEN_SHARE), COVER_MAX_WIDTH)}
      radius={isRound ? radius.pill : radius.cover}
    />
  );
}

/** The top of an album or an artist: picture, name, `facts`, Play and Shuffle. */
export function MusicHeading({ item, facts, ...actionProps }) {
  const { top } = useSafeAreaInsets();
  const isTablet = useIsTablet();

  if (isTablet) {
    return (
      <>
        <View style={{ height: top + TABLET_GLOW_HEIGHT }}>
          <CoverGlow item={item} />
        </View>
        <View style={styles.sideBySide}>
          <View style={styles.raised}>
            <Picture item={item} />
          </View>
          <View style={styles.beside}>
            <Words item={item} facts={facts} />
            <Actions item={item} {...actionProps} />
          </View>
        </View>
      </>
    );
  }
  return (
    <>
      <View style={[styles.stage, { paddingTop: top + space.huge }]}>
        <CoverGlow item={item} />
        <Picture item={item} />
      </View>
      <Words item={item} facts={facts} align="center" />
      <Actions item={item} style={styles.centered} {...actionProps} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingBottom: space.xl },
  sideBySide: { flexDirection: 'row', paddingLeft: layout.pageEdge },
  raised: { marginTop: -space.huge, marginRight: space.sm },
  beside: { flex: 1 },
  centered: { alignSelf: 'center' },
  words: { gap: space.xxs, paddingHorizontal: layout.pageEdge },
  actions: {
    width: '100%',
    maxWidth: layout.formMaxWidth,
    gap: space.md,
    paddingHorizontal: layout.pageEdge,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  pill: { flexGrow: 1, minWidth: 128 },
});
