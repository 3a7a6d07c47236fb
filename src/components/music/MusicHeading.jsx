import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOutOfReach } from '../../hooks/useDownloads';
import { aboutKind } from '../../lib/itemKinds';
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

/** The top of an album or an artist: picture, name, `facts`, Play and Shuffle. */
export function MusicHeading({ item, facts, onPlay, onShuffle }) {
  const { name, shape } = aboutKind(item.kind);
  const screen = useWindowDimensions();
  const width = Math.min(
    Math.round(screen.width * COVER_SCREEN_SHARE),
    COVER_MAX_WIDTH,
  );
  const paddingTop = useSafeAreaInsets().top + space.huge;
  const isOutOfReach = useIsOutOfReach(item);
  const isShort = item.title.length <= SHORT_TITLE_CHARS;

  return (
    <>
      <View style={[styles.stage, { paddingTop }]}>
        <CoverGlow item={item} />
        <Artwork
          item={item}
          width={width}
          radius={shape === 'circle' ? radius.pill : radius.cover}
        />
      </View>
      <View style={styles.words}>
        <Txt variant="overline" color="textHint" align="center">
          {name}
        </Txt>
        <Title
          text={item.title}
          variant={isShort ? 'displayLarge' : 'displaySmall'}
          align="center"
        />
        {Boolean(item.artist) && (
          <Txt variant="itemName" align="center">
            {item.artist}
          </Txt>
        )}
        <Txt variant="supporting" color="textMuted" align="center">
          {facts}
        </Txt>
      </View>
      <View style={styles.actions}>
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
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingBottom: space.xl },
  words: { gap: space.xxs, paddingHorizontal: layout.pageEdge },
  actions: {
    alignSelf: 'center',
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
