import ListMusic from 'lucide-react-native/icons/list-music';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useNextAudio } from '../../hooks/useMusic';
import { isLive } from '../../playback/audio/musicState';
import { openSheet } from '../../stores/sheets';
import { layout, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { Frosted } from '../ui/Frosted';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { QueueSheet } from './QueueSheet';

/** Names what follows `item`, and opens the queue. */
export function UpNextPill({ item }) {
  const next = useNextAudio();
  if (isLive(item) && !next) {
    return null;
  }

  return (
    <Press
      feedback="card"
      label={joinSpoken('Queue', next && `up next ${next.title}`)}
      onPress={() => openSheet(QueueSheet)}
    >
      <Frosted style={[styles.pill, next && styles.withCover]}>
        {next && <Artwork item={next} shape="circle" width={36} />}
        <View style={styles.words}>
          <Txt variant="overline" color="textHint" compact>
            {next ? 'Up next' : 'Queue'}
          </Txt>
          <Txt variant="tileName" numberOfLines={1} compact>
            {next?.title ?? 'Nothing after this'}
          </Txt>
        </View>
        <Icon icon={ListMusic} color="textMuted" />
      </Frosted>
    </Press>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: layout.barHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
  },
  withCover: { paddingLeft: space.sm },
  words: { flex: 1 },
});
