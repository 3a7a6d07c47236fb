import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStore } from '../../hooks/useStore';
import { numberedTitleOf } from '../../lib/describeItem';
import { COUNTDOWN_SEC } from '../../playback/video/upNext';
import { MEDIA_SCRIM } from '../../theme/themes';
import { iconSize, layout, radius, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { Disc } from '../ui/Disc';
import { Frosted } from '../ui/Frosted';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { ProgressRing } from '../ui/ProgressRing';
import { Txt } from '../ui/Txt';

const CARD_WIDTH = 340;

function Card({ upNext, prompt, next }) {
  const secondsLeft = useStore(upNext, now => now.secondsLeft);
  const width = Math.min(
    CARD_WIDTH,
    useWindowDimensions().width - 2 * space.xl,
  );
  const isCounting = prompt === 'countdown';
  const glyph = <Icon icon={Play} size={iconSize.small} filled />;
  useAnnouncement(joinSpoken('Up next', next.title));

  return (
    <Frosted radius={radius.card} style={[styles.card, { width }]}>
      <Press
        feedback="card"
        label={`Play next, ${next.title}`}
        onPress={upNext.playNext}
        style={styles.episode}
      >
        <Artwork item={next} shape="still" width={76}>
          <Disc aria-hidden size={32} fill={MEDIA_SCRIM}>
            {isCounting ? (
              <ProgressRing
                size={32}
                fraction={1 - secondsLeft / COUNTDOWN_SEC}
              >
                {glyph}
              </ProgressRing>
            ) : (
              glyph
            )}
          </Disc>
        </Artwork>
        <View style={styles.words}>
          <Txt variant="tileName" color="brand" compact>
            {isCounting ? `Up next in ${secondsLeft} s` : 'Up next'}
          </Txt>
          <Txt variant="itemName" numberOfLines={1} compact>
            {numberedTitleOf(next)}
          </Txt>
        </View>
      </Press>
      {isCounting && (
        <IconButton
          icon={X}
          label="Cancel the countdown"
          onPress={upNext.cancel}
        />
      )}
    </Frosted>
  );
}

/** The `next` episode, counting down or waiting for a tap. */
export function UpNextCard({ upNext, next }) {
  const prompt = useStore(upNext, now => now.prompt);
  return prompt && next && <Card upNext={upNext} prompt={prompt} next={next} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.hair },
  episode: {
    minHeight: layout.minTarget,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1, paddingRight: space.sm },
});
